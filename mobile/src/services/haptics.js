import * as Haptics from 'expo-haptics';

// A failed haptic must not affect the action that it confirms.
function ignoreError() {}

/** @type {import('./types').Haptics} */
export const haptics = {
  playTap() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
  },
  playSuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
  },
};
