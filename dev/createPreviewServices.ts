import { openSqliteConnection } from '@/services/expo/sqlite';
import type { Services } from '@/services/types';
import type { Appearance } from '@/types/preferences';
import { seedDemo } from './demo/seedDemo';
import type { PreviewOptions } from './options';
import { createPreviewAlertScheduler } from './standIns/alertScheduler';
import { BrowserDateTimeInput } from './standIns/BrowserDateTimeInput';
import { createPreviewClock } from './standIns/clock';
import { injectFailures, type FailureSwitch } from './standIns/failures';
import { createPreviewFileExchange } from './standIns/fileExchange';
import { createPreviewKeyValueStorage } from './standIns/keyValueStorage';
import { createPreviewPhotoStorage } from './standIns/photoStorage';
import { createStoredValue } from './standIns/storedValue';

function storeAppearance(namespace: string, appearance: Appearance): void {
  const preferences = createStoredValue(localStorage, `${namespace}:preferences`, {});
  preferences.write({ ...preferences.read(), appearance });
}

/** Returns real expo-sqlite with browser stand-ins for the rest, and installs `window.previewControls`. */
export function createPreviewServices(options: PreviewOptions): Services {
  const namespace = options.demo ? `demo-${options.demo}` : 'evenside';
  const clock = createPreviewClock(namespace, options);
  const failureSwitch: FailureSwitch = { failure: options.fail };
  if (options.appearance) storeAppearance(namespace, options.appearance);

  window.previewControls = {
    advanceClock: clock.advance,
    setFailure(failure) {
      failureSwitch.failure = failure;
    },
  };

  return {
    async openConnection() {
      if (failureSwitch.failure === 'open') throw new Error('unable to open database file');
      const connection = await openSqliteConnection(`${namespace}.db`);
      if (options.demo) await seedDemo(connection, options.demo, clock.getNow());
      return injectFailures(connection, failureSwitch);
    },
    keyValueStorage: createPreviewKeyValueStorage(namespace, failureSwitch),
    clock,
    haptics: { play() {} },
    screenLock: { async keepAwake() {}, async allowSleep() {} },
    alerts: createPreviewAlertScheduler(namespace, clock, options),
    photos: createPreviewPhotoStorage(namespace, failureSwitch, options),
    files: createPreviewFileExchange(failureSwitch),
    DateTimeInput: BrowserDateTimeInput,
  };
}
