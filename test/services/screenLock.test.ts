import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { screenLock } from '@/services/expo/screenLock';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

test('releases the tag that it activated', async () => {
  await screenLock.keepAwake();
  await screenLock.allowSleep();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('live-match');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('live-match');
});
