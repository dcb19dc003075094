import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStyleHook } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const toastConfig = { message: ({ props, isVisible }) => isVisible && <ToastCard {...props} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast type="message" config={toastConfig} topOffset={insets.top + 6} />;
}

function ToastCard({ message, icon, color, action }) {
  const styles = useStyles();

  function pressAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <Row gap={10} style={styles.toast}>
      <Icon name={icon} color={color} />
      <Text variant="chip" fill style={styles.message}>
        {message}
      </Text>
      {action && <TextButton title={action.title} onPress={pressAction} />}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    width: '96%',
    minHeight: 58,
    paddingHorizontal: 16,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  message: { paddingVertical: 12 },
}));
