import { useCallback, useMemo, useState } from 'react';
import type { GetPlayerName } from '@/engine/rota/types';
import { getShortNames } from '@/engine/squad/names';
import { useAppStore } from '@/store/core/hooks';
import { useLoadOnFocus, type LoadResult } from '@/store/core/useLoadOnFocus';
import type { RecordData } from '@/store/record/readRecordData';
import { recordStore } from '@/store/record/recordStore';
import type { Player } from '@/types/player';

export interface RecordView extends RecordData {
  getPlayer(playerId: string): Player;
  /** Returns the shortest name that tells the player apart. */
  getName: GetPlayerName;
}

function createRecordView(data: RecordData): RecordView {
  const playersById = new Map(data.players.map((player) => [player.id, player]));
  const shortNames = getShortNames(data.players);
  function getPlayer(playerId: string): Player {
    const player = playersById.get(playerId);
    if (!player) throw new Error(`The team has no player with playerId ${playerId}`);
    return player;
  }
  return { ...data, getPlayer, getName: (playerId) => shortNames.get(playerId) ?? getPlayer(playerId).name };
}

/** `view` is null until this screen's own load has finished, so that a form never starts from an earlier visit's data. */
export function useRecordView(fixtureId: string): { view: RecordView | null; loadResult: LoadResult } {
  const loadRecord = useAppStore(recordStore, (state) => state.loadRecord);
  const data = useAppStore(recordStore, (state) => state.dataByFixtureId[fixtureId]);
  const [loadedFixtureId, setLoadedFixtureId] = useState<string | null>(null);
  const loadResult = useLoadOnFocus(
    useCallback(async () => {
      await loadRecord(fixtureId);
      setLoadedFixtureId(fixtureId);
    }, [fixtureId, loadRecord]),
  );
  const isLoaded = loadedFixtureId === fixtureId;
  const view = useMemo(() => (data && isLoaded ? createRecordView(data) : null), [data, isLoaded]);
  return { view, loadResult };
}
