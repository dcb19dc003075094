import { StyleSheet, View } from 'react-native';

import { FieldDrawing } from './artwork';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

/** `action` holds the props of the one button. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <Column gap={12} align="center" justify="center" style={styles.container}>
      <FieldDrawing icon={icon} />
      <Text variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action ? (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 32 },
  title: { maxWidth: 250, marginTop: 8 },
  message: { maxWidth: 280 },
  action: { minWidth: 160, marginTop: 8 },
});
