import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, tones } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({ title, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
    </Row>
  );
}

/** A count on the top right corner of its parent. */
export function CountBadge({ count }) {
  const { colors } = useTheme();

  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.accent }]}>
      <Text variant="badge" color="onAccent" maxFontSizeMultiplier={1}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.round,
  },
});
