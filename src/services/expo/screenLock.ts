import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenLock } from '../types';

const KEEP_AWAKE_TAG = 'live-match';

export const screenLock: ScreenLock = {
  keepAwake: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  allowSleep: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};
