import type { ScreenLock } from '@/services/types';

export interface FakeScreenLock extends ScreenLock {
  isKeptAwake: boolean;
}

export function createFakeScreenLock(): FakeScreenLock {
  const screenLock: FakeScreenLock = {
    isKeptAwake: false,
    async keepAwake() {
      screenLock.isKeptAwake = true;
    },
    async allowSleep() {
      screenLock.isKeptAwake = false;
    },
  };
  return screenLock;
}
