import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

const MESSAGE_VISIBILITY_MS = 4000;
const ACTION_VISIBILITY_MS = 8000;

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.action ? ACTION_VISIBILITY_MS : MESSAGE_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
