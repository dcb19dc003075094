import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAction } from './useAction';

/** A title with optional parts. With `onPress` it is a button, whose `trailing` is a chevron by default. */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  subtitleColor = 'textMuted',
  trailing,
  isDestructive,
  onPress,
  ...props
}) {
  const { runAction, isBusy } = useAction(onPress);
  const content = (
    <Row style={styles.row}>
      {icon ? <IconTile name={icon} color={isDestructive ? 'danger' : undefined} /> : leading}
      <Column fill>
        <Text variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textMuted" />
      ) : (
        trailing
      )}
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable
      label={[title, subtitle].filter(Boolean).join(', ')}
      disabled={isBusy}
      onPress={() => runAction()}
      {...props}
    >
      {content}
    </Touchable>
  );
}

export function CheckRow({ isChecked, role = 'checkbox', ...props }) {
  const mark = (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isChecked ? 'accentText' : 'textMuted'}
    />
  );

  return <ListRow role={role} aria-checked={isChecked} trailing={mark} {...props} />;
}

export function SwitchRow({ value, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: 160 }) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onAccent : colors.textMuted },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: 10 },
  track: { width: 50, padding: 4, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
