import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/services/types';
import type { StoreContext, StoreDefinition } from './StoreContext';

export const StoreProvider = createContext<StoreContext | null>(null);

function useStoreContext(): StoreContext {
  const context = useContext(StoreProvider);
  if (!context) throw new Error('useStoreContext was called outside StoreProvider');
  return context;
}

/** Subscribes to part of a store. `selector` must return a stable reference for an unchanged state. */
export function useAppStore<State, Slice>(
  definition: StoreDefinition<State>,
  selector: (state: State) => Slice,
): Slice {
  return useStore(useStoreContext().getStore(definition), selector);
}

export function useServices(): Services {
  return useStoreContext().services;
}

export function useRevisionStore(): StoreContext['revisionStore'] {
  return useStoreContext().revisionStore;
}
