import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, sizes, tones } from '../theme/tokens';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAction } from './useAction';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surfaceRaised' },
  onTint: { foreground: 'text', background: 'surface' },
  soft: tones.accent,
  danger: tones.danger,
};

/** Shows a spinner while the promise that `onPress` returns is pending, and a toast if it rejects. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isCompact,
  isPending = false,
  disabled,
  fill,
  onPress,
}) {
  const { colors } = useTheme();
  const { runAction, isBusy: isActionBusy } = useAction(onPress);
  const isBusy = isPending || isActionBusy;
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && runAction()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && styles.fill,
        { backgroundColor: colors[background] },
      ]}
    >
      <Row gap={8} style={isBusy && styles.hidden}>
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <Text variant={isCompact ? 'chip' : 'button'} color={foreground} align="center">
          {title}
        </Text>
      </Row>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

export function TextButton({ title, label = title, color = 'accentText', disabled, onPress }) {
  const { runAction, isBusy } = useAction(onPress);

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => runAction()}
      style={styles.touchTarget}
    >
      <Text variant="chip" color={color} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  badgeCount = 0,
  size = sizes.touchTarget,
  isRaised,
  disabled,
  onPress,
}) {
  const { colors } = useTheme();
  const { runAction, isBusy } = useAction(onPress);
  const circleStyle = {
    width: size,
    height: size,
    borderColor: colors.border,
    backgroundColor: isRaised ? colors.surfaceRaised : colors.surface,
  };

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => runAction()}
      style={[styles.touchTarget, styles.circle, circleStyle]}
    >
      {isBusy ? <ActivityIndicator color={colors.text} /> : <Icon name={icon} size={size / 2} />}
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.round },
  fill: { flexGrow: 1, flexShrink: 1 },
  hidden: { opacity: 0 },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radius.round, borderWidth: 1 },
});
