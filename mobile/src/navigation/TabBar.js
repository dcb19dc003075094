import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyleHook } from '../theme/ThemeProvider';

const ICONS_BY_ROUTE = {
  Feed: 'view-agenda-outline',
  Log: 'plus-circle-outline',
  Players: 'account-heart-outline',
  Leaderboard: 'podium',
  Goals: 'flag-outline',
  Me: 'account-circle-outline',
};

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

function TabButton({ name, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textMuted';
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0) }],
  }));

  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={ICONS_BY_ROUTE[name]} size={26} color={color} />
      <Animated.View style={[styles.indicator, indicatorStyle]} />
      <Text
        variant="micro"
        color={color}
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, gap: 2, paddingTop: 8, alignItems: 'center' },
  // "Leaderboard" is wider than a fifth of a 320-point window.
  label: { width: 76 },
  indicator: { width: 18, height: 3, borderRadius: 2, backgroundColor: colors.accent },
}));
