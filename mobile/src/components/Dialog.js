import { createContext, useContext, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { describeError } from '../api/errorMessages';
import { radius } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Column } from './Layout';
import { ErrorNotice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [dialog, setDialog] = useState(null);

  return (
    <DialogContext value={setDialog}>
      {children}
      {dialog && <ConfirmDialog {...dialog} onClose={() => setDialog(null)} />}
    </DialogContext>
  );
}

/**
 * Returns `showDialog({ title, message, confirmTitle, cancelTitle?, isDestructive?, onConfirm })`.
 * The dialog stays open, with the error, if the promise of `onConfirm` rejects.
 */
export function useDialog() {
  return useContext(DialogContext);
}

function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}) {
  const [errorMessage, setErrorMessage] = useState(null);

  async function confirmAndClose() {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <Overlay onClose={onClose}>
      <ScrollView contentContainerStyle={styles.container}>
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <IconTile
            name={isDestructive ? 'alert-outline' : 'help'}
            color={isDestructive ? 'danger' : 'accentText'}
            size={48}
          />
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <ErrorNotice message={errorMessage} />
          <Column gap={8} style={styles.buttons}>
            <Button
              title={confirmTitle}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={confirmAndClose}
            />
            <Button title={cancelTitle} variant="secondary" onPress={onClose} />
          </Column>
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: 24,
    paddingVertical: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dialog: { width: '100%', maxWidth: 360, padding: 20, borderRadius: radius.sheet },
  buttons: { marginTop: 4 },
});
