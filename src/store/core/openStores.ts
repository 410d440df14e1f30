import { prepareDatabase } from '@/database/Database';
import type { Services } from '@/services/types';
import { preferencesStore } from '../preferencesStore';
import { teamStore } from '../teamStore';
import { createStoreContext, type StoreContext } from './StoreContext';

/** Opens the database and loads what the first screen needs. */
export async function openStores(services: Services): Promise<StoreContext> {
  const database = await prepareDatabase(await services.openConnection());
  const context = createStoreContext(services, database);
  await Promise.all([
    context.getStore(preferencesStore).getState().loadPreferences(),
    context.getStore(teamStore).getState().loadTeams(),
  ]);
  return context;
}
