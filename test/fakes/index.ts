import type { Services } from '@/services/types';
import { createFakeAlertScheduler } from './alertScheduler';
import { createFakeClock } from './clock';
import { FakeDateTimeInput } from './FakeDateTimeInput';
import { createFakeFileExchange } from './fileExchange';
import { createFakeHaptics } from './haptics';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakePhotoStorage } from './photoStorage';
import { createFakeScreenLock } from './screenLock';
import { createFakeSqlite } from './sqlite';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns one simulated phone. No fake imports Jest or React Native, so the benchmarks use them too. */
export function createFakeServices(databasePath?: string) {
  const sqlite = createFakeSqlite(databasePath);
  const clock = createFakeClock();
  const services = {
    openConnection: sqlite.openConnection,
    keyValueStorage: createFakeKeyValueStorage(),
    clock,
    haptics: createFakeHaptics(),
    screenLock: createFakeScreenLock(),
    alerts: createFakeAlertScheduler(clock),
    photos: createFakePhotoStorage(),
    files: createFakeFileExchange(),
    DateTimeInput: FakeDateTimeInput,
  } satisfies Services;
  return { ...services, sqlite };
}
