import { createStore, type StoreApi } from 'zustand';
import type { Database } from '@/database/Database';
import type { Services } from '@/services/types';

/** Builds a store's initial state and actions. */
export type StoreDefinition<State> = (store: StoreApi<State>, context: StoreContext) => State;

/** What every store of one running app shares. A restart, in a test too, starts from a new context. */
export interface StoreContext {
  services: Services;
  database: Database;
  /** Counts committed writes, so that the visible screen reloads after any of them. */
  revisionStore: StoreApi<{ revision: number }>;
  /** Returns this context's instance of a store, which is created on first use. */
  getStore<State>(definition: StoreDefinition<State>): StoreApi<State>;
  /** Returns every store except `keptDefinitions` to its initial state, so that none holds rows that were replaced. */
  resetStores(keptDefinitions: readonly unknown[]): void;
}

export function createStoreContext(services: Services, database: Database): StoreContext {
  const storesByDefinition = new Map<unknown, StoreApi<unknown>>();
  const revisionStore = createStore(() => ({ revision: 0 }));

  const context: StoreContext = {
    services,
    revisionStore,
    database: {
      read: database.read,
      async write(task) {
        const result = await database.write(task);
        revisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
        return result;
      },
    },
    getStore<State>(definition: StoreDefinition<State>): StoreApi<State> {
      if (!storesByDefinition.has(definition)) {
        storesByDefinition.set(
          definition,
          createStore<State>((_set, _get, store) => definition(store, context)),
        );
      }
      // A Map cannot express that each value's type follows from its key.
      return storesByDefinition.get(definition) as StoreApi<State>;
    },
    resetStores(keptDefinitions) {
      for (const [definition, store] of storesByDefinition) {
        if (!keptDefinitions.includes(definition)) store.setState(store.getInitialState(), true);
      }
    },
  };
  return context;
}
