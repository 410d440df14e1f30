import { preferencesSchema, type Preferences } from '@/types/preferences';
import { createTaskQueue } from '@/utils/createTaskQueue';
import type { StoreDefinition } from './core/StoreContext';

const STORAGE_KEY = 'preferences';

export interface PreferencesState {
  preferences: Preferences;
  loadPreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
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
      store.setState({ preferences: preferencesSchema.parse(JSON.parse(storedText ?? '{}')) });
    },

    updatePreferences: (changes) => enqueueTask(() => writePreferences(changes)),
  };
};
