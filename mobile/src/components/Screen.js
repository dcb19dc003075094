import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/ThemeProvider';
import { sizes } from '../theme/tokens';
import { useRefreshControl } from './useRefreshControl';

/** The background and the top inset. The children bring their own scrolling. */
export function Screen({ header, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {children}
    </View>
  );
}

export function ScrollScreen({ header, ...props }) {
  return (
    <Screen header={header}>
      <ScrollContent {...props} />
    </Screen>
  );
}

/** Keeps the focused field and the `footer`, which holds the main button, above the keyboard. */
export function ScrollContent({ footer, onRefresh, children }) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footer ? 120 : 96}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </>
  );
}

export function ScreenFooter({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>{children}</View>
    </KeyboardStickyView>
  );
}

/** The margins and spacing of a screen's scrolling content. */
export function useContentStyle(gap = 12) {
  const insets = useSafeAreaInsets();

  return {
    flexGrow: 1,
    gap,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: 2,
    paddingBottom: insets.bottom + 16,
  };
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: 8,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
