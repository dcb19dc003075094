import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/ThemeProvider';
import { radius, sizes } from '../theme/tokens';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { ScrollContent } from './Screen';
import { Text } from './Text';

/**
 * A bottom sheet that is open while it is mounted. A sheet that opens over another must be rendered
 * inside it, because iOS presents one modal from each parent.
 */
export function Sheet({ title, subtitle, leading, footer, isTall, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(160);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 240, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView
        enabled={!isTall}
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + 6 }]}
      >
        <Animated.View style={[styles.sheet, isTall && styles.tall, slideStyle]}>
          <Row style={styles.header}>
            {leading}
            <Column fill>
              <Text variant="cardTitle" role="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textMuted" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {isTall ? (
            <ScrollContent footer={footer}>{children}</ScrollContent>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
            >
              {children}
              {footer}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  header: { paddingHorizontal: sizes.screenMargin, paddingTop: 20, paddingBottom: 12 },
  content: { gap: 12, paddingHorizontal: sizes.screenMargin },
}));
