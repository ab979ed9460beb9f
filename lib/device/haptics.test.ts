import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import { deviceHaptics } from './haptics';

jest.mock('expo-haptics');

test.each([
  ['success', NotificationFeedbackType.Success],
  ['warning', NotificationFeedbackType.Warning],
] as const)('plays the system pattern for %s', (feedback, expectedType) => {
  jest.mocked(notificationAsync).mockResolvedValue();

  deviceHaptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});
