import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import noop from 'lodash/noop';

type HapticFeedback = 'success' | 'warning';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}

const FEEDBACK_TYPES: Record<HapticFeedback, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

export const deviceHaptics: Haptics = {
  playFeedback: (feedback) => {
    // Feedback always accompanies a visible change, so a device without a motor loses nothing.
    notificationAsync(FEEDBACK_TYPES[feedback]).catch(noop);
  },
};
