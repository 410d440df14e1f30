import { attempt, isPlainObject } from 'es-toolkit';
import { preferencesSchema, type Preferences } from '@/types/preferences';
import { createTaskQueue } from '@/utils/createTaskQueue';
import type { StoreDefinition } from './core/StoreContext';

const STORAGE_KEY = 'preferences';

export interface PreferencesState {
  preferences: Preferences;
  loadPreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
  /** Never rejects: on a full disk the choice lasts until the app closes, so every team stays reachable. */
  setActiveTeam(activeTeamId: string): Promise<void>;
}

function parsePreferences(storedText: string | null): Preferences {
  const [, json] = attempt((): unknown => JSON.parse(storedText ?? '{}'));
  return preferencesSchema.parse(isPlainObject(json) ? json : {});
}

export const preferencesStore: StoreDefinition<PreferencesState> = (store, { services }) => {
  // Updates are serialised, so that each merges into the result of the one before it.
  const enqueueTask = createTaskQueue();

  async function writePreferences(changes: Partial<Preferences>): Promise<void> {
    const preferences = { ...store.getState().preferences, ...changes };
    await services.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
    store.setState({ preferences });
  }

  return {
    preferences: preferencesSchema.parse({}),

    async loadPreferences() {
      const storedText = await services.keyValueStorage.getItem(STORAGE_KEY);
      store.setState({ preferences: parsePreferences(storedText) });
    },

    updatePreferences: (changes) => enqueueTask(() => writePreferences(changes)),

    setActiveTeam: (activeTeamId) =>
      enqueueTask(() =>
        writePreferences({ activeTeamId }).catch(() =>
          store.setState(({ preferences }) => ({ preferences: { ...preferences, activeTeamId } })),
        ),
      ),
  };
};
