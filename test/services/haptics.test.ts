import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';
import { ALERT_VIBRATION_PATTERN, haptics } from '@/services/expo/haptics';

jest.mock('expo-haptics');
jest.useFakeTimers();

const library = jest.mocked(Haptics);

beforeEach(() => jest.clearAllMocks());

test('an event is one impact', () => {
  library.impactAsync.mockResolvedValue();

  haptics.play('event');

  expect(library.impactAsync.mock.calls).toEqual([[Haptics.ImpactFeedbackStyle.Medium]]);
});

test('an alert is a haptic followed by the notification’s long vibration', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  haptics.play('alert');
  await jest.runAllTimersAsync();

  expect(library.notificationAsync).toHaveBeenCalledTimes(1);
  expect(vibrate.mock.calls).toEqual([[ALERT_VIBRATION_PATTERN]]);
});

test('an alert stops quietly on a device without a motor', async () => {
  library.notificationAsync.mockRejectedValueOnce(new Error('Haptics are not available'));

  haptics.play('alert');
  await jest.runAllTimersAsync();

  expect(library.notificationAsync).toHaveBeenCalledTimes(1);
});
