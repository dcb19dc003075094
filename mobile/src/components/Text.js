import { StyleSheet, Text as NativeText } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { typography } from '../theme/tokens';

/**
 * `variant` names a text style and `color` a theme color. Text that is already large grows less
 * with the system's text size, as platform titles do.
 */
export function Text({ variant = 'body', color = 'text', align, fill, style, ...props }) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxMultiplier(variantStyle.fontSize)}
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

function getMaxMultiplier(fontSize) {
  if (fontSize <= typography.rowTitle.fontSize) return 2;
  return fontSize <= typography.cardTitle.fontSize ? 1.7 : 1.3;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
