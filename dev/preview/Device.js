import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../mobile/App';
import { settings } from './settings';
import { SystemBars } from './SystemBars';
import { useAppFonts } from './useAppFonts';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
/** The breakpoint at which PreviewPage.css removes the frame. */
const FULL_SCREEN_QUERY = '(max-width: 600px)';

export function Device({ services }) {
  const { width, height } = useWindowDimensions();
  const areFontsLoaded = useAppFonts();
  const hasSystemBars =
    settings.isDeviceOnly || !window.parent.matchMedia(FULL_SCREEN_QUERY).matches;

  if (!areFontsLoaded) return null;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={hasSystemBars ? PHONE_INSETS : NO_INSETS}>
        <App services={services} />
        {hasSystemBars && <SystemBars network={services.network} />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
