import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';

export function Section({ title, action, children }) {
  return (
    <Column gap={8}>
      <SectionHeader title={title} action={action} />
      {children}
    </Column>
  );
}

export function SectionHeader({ title, action }) {
  return (
    <Row style={!action && styles.header}>
      <Text variant="sectionLabel" color="textMuted" role="heading" fill>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 6 } });
