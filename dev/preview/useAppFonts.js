import { useFonts } from 'expo-font';

/** Loads the fonts that the native projects link. Returns whether they are ready. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({
    'Outfit-Regular': require('../../mobile/assets/fonts/Outfit-Regular.ttf'),
    'Outfit-Medium': require('../../mobile/assets/fonts/Outfit-Medium.ttf'),
    'Outfit-SemiBold': require('../../mobile/assets/fonts/Outfit-SemiBold.ttf'),
    'Outfit-Bold': require('../../mobile/assets/fonts/Outfit-Bold.ttf'),
    'Outfit-ExtraBold': require('../../mobile/assets/fonts/Outfit-ExtraBold.ttf'),
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  });
  if (error) throw error;
  return isLoaded;
}
