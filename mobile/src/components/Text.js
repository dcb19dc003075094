import { StyleSheet, Text as NativeText } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { typography } from '../theme/tokens';

const LARGE_FONT_SIZE = 20;

/**
 * `variant` names a text style and `color` a theme color. Text that is already large grows less
 * with the system's text size, as platform titles do.
 */
export function Text({ variant = 'body', color = 'text', align, fill, style, ...props }) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        fill ? styles.fill : styles.shrink,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
