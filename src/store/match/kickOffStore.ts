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
    await getStore(matchStore).getState().loadMatch();
    const isLive = getStore(matchStore).getState().match?.fixture.id === fixtureId;
    const check = isLive ? null : await database.read((connection) => checkKickOff(connection, fixtureId));
    store.setState({ loaded: check && { fixtureId, check } });
  },
});
