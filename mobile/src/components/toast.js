import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from '../api/errorMessages';

const VISIBILITY_MS = 3500;
const ACTION_VISIBILITY_MS = 6000;

/** `action` is `{ title, onPress }`. */
export function showToast(message, { icon = 'check-circle', color = 'success', action } = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    props: { message, icon, color, action },
    visibilityTime: action ? ACTION_VISIBILITY_MS : VISIBILITY_MS,
  });
}

export function showErrorToast(error) {
  showToast(describeError(error), { icon: 'alert-circle', color: 'danger' });
}
