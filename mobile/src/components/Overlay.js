import { Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';

/** A modal over a dimmed backdrop. The backdrop and Android's back button close it. */
export function Overlay({ onClose, children }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, outlineWidth: 0 }]}
      />
      {children}
    </Modal>
  );
}
