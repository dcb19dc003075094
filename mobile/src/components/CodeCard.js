import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

/** A code for someone to read out or type. */
export function CodeCard({ label, code, caption }) {
  return (
    <Card gap={4} style={styles.card}>
      <Text variant="sectionLabel" color="textMuted">
        {label}
      </Text>
      <Text
        variant="numberLarge"
        color="accentText"
        align="center"
        selectable
        maxFontSizeMultiplier={1}
        aria-label={[...code].join(' ')}
        style={styles.code}
      >
        {code}
      </Text>
      <Text color="textMuted" align="center">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 24 },
  code: { fontSize: 34, letterSpacing: 2 },
});
