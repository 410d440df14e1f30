import * as Haptics from 'expo-haptics';
import { haptics } from '@/services/expo/haptics';

jest.mock('expo-haptics');
jest.useFakeTimers();

const library = jest.mocked(Haptics);

beforeEach(() => jest.clearAllMocks());

test('an event is one impact', () => {
  library.impactAsync.mockResolvedValue();

  haptics.play('event');

  expect(library.impactAsync.mock.calls).toEqual([[Haptics.ImpactFeedbackStyle.Medium]]);
});

test('an alert repeats its pulse', async () => {
  haptics.play('alert');
  await jest.runAllTimersAsync();

  expect(library.notificationAsync).toHaveBeenCalledTimes(4);
});

test('an alert stops quietly on a device without a motor', async () => {
  library.notificationAsync.mockRejectedValueOnce(new Error('Haptics are not available'));

  haptics.play('alert');
  await jest.runAllTimersAsync();

  expect(library.notificationAsync).toHaveBeenCalledTimes(1);
});
