import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(type, message, visibilityTime) {
  Toast.show({ type, text1: message, visibilityTime });
  // A phone's screen reader says nothing for role="status".
  AccessibilityInfo.announceForAccessibility(message);
}

export const showSuccess = (message) => show('success', message, 2500);

export const showError = (message) => show('error', message, 6000);
