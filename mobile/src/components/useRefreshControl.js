import { RefreshControl } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { useAction } from './useAction';

export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const { runAction, isBusy } = useAction(onRefresh);

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={() => runAction()}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
