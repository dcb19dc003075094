import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, tones } from '../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A message on a tinted ground. `children` are its actions. */
export function Notice({
  tone = 'neutral',
  icon = 'information-outline',
  title,
  message,
  style,
  children,
}) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <Row
      wrap
      justify="flex-end"
      gap={16}
      rowGap={0}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Row
        gap={10}
        align="flex-start"
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.content}
      >
        <Icon name={icon} size={18} color={foreground} />
        <Column gap={2} fill>
          {title && (
            <Text variant="chip" color={tone === 'neutral' ? 'text' : foreground}>
              {title}
            </Text>
          )}
          {message && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Row>
  );
}

export function ErrorNotice({ message, children }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Notice tone="danger" icon="alert-circle-outline" title={message}>
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: radius.control },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 190, paddingVertical: 12 },
});
