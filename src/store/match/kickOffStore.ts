import { attemptAsync } from 'es-toolkit';
import type { StoreDefinition } from '../core/StoreContext';
import { checkKickOff, type KickOffCheck } from './loadMatch';
import { matchStore } from './matchStore';

export interface KickOffState {
  /** Whether the fixture that was last opened can start. */
  loaded: { fixtureId: string; check: KickOffCheck } | null;
  loadKickOff(fixtureId: string): Promise<void>;
}

export const kickOffStore: StoreDefinition<KickOffState> = (store, { database, getStore }) => ({
  loaded: null,

  async loadKickOff(fixtureId) {
    const [loadError] = await attemptAsync(getStore(matchStore).getState().loadMatch);
    if (getStore(matchStore).getState().match?.fixture.id === fixtureId) return store.setState({ loaded: null });
    const check = await database.read((connection) => checkKickOff(connection, fixtureId));
    // The database has just answered, so `loadError` came from the match's own rows.
    const isUnreadable = loadError !== null && check.status === 'live';
    store.setState({ loaded: { fixtureId, check: isUnreadable ? { status: 'unreadable' } : check } });
  },
});
