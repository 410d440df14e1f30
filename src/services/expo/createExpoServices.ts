import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Clock, Services } from '../types';
import { createAlertScheduler } from './alertScheduler';
import { fileExchange } from './fileExchange';
import { haptics } from './haptics';
import { photoStorage } from './photoStorage';
import { screenLock } from './screenLock';
import { openSqliteConnection } from './sqlite';

const DATABASE_NAME = 'evenside.db';

/** The entry point adds `DateTimeInput`, which is built from the app's controls. */
export function createExpoServices(): Omit<Services, 'DateTimeInput'> {
  const clock: Clock = { getNow: () => Date.now() };
  return {
    openConnection: () => openSqliteConnection(DATABASE_NAME),
    keyValueStorage: AsyncStorage,
    clock,
    haptics,
    screenLock,
    alerts: createAlertScheduler(clock),
    photos: photoStorage,
    files: fileExchange,
  };
}
