import { deleteSegmentsAfterVersion } from '@/database/queries/replannedSegments';
import { selectRota } from '@/database/queries/rotas';
import { selectPlannedSegments } from '@/database/queries/rotaSegments';
import type { SqlConnection } from '@/database/SqlConnection';
import { hasSameMinutes } from '@/engine/fixtures/dayTotals';
import { hasRecord, isAwaitingKickOff } from '@/engine/fixtures/fixtureFacts';
import { deleteEvent, saveEvent } from '@/engine/match/record/editEvents';
import {
  clearRecord,
  excludePlayer,
  setEvents,
  setPlayedHalfMinutes,
  setPlayerMinutes,
  setReviews,
  type PlayerReview,
} from '@/engine/match/record/editRecord';
import type { EventDraft } from '@/engine/match/record/eventDraft';
import type { MatchRecord } from '@/engine/match/record/MatchRecord';
import type { PlayerMinutesEdit } from '@/engine/match/record/minutesInput';
import { addPlannedChanges } from '@/engine/match/record/plannedEvents';
import { UserError } from '@/types/errors';
import { createId } from '../core/createId';
import type { StoreDefinition } from '../core/StoreContext';
import { tournamentStore } from '../tournament/tournamentStore';
import { readMatchRecord, readRecordData, type RecordData } from './readRecordData';
import { writeMatchRecord } from './writeMatchRecord';

export interface RecordState {
  dataByFixtureId: Partial<Record<string, RecordData>>;
  loadRecord(fixtureId: string): Promise<void>;
  saveManualResult(result: MatchRecord): Promise<void>;
  saveMatchEvent(fixtureId: string, draft: EventDraft): Promise<void>;
  removeMatchEvent(fixtureId: string, eventId: string): Promise<void>;
  /** Adds the player to the record if they are not in it. */
  savePlayerMinutes(fixtureId: string, playerId: string, edit: PlayerMinutesEdit): Promise<void>;
  removePlayerMatch(fixtureId: string, playerId: string): Promise<void>;
  savePlayedHalfMinutes(fixtureId: string, minuteCounts: readonly number[]): Promise<void>;
  saveReviews(fixtureId: string, reviews: readonly PlayerReview[]): Promise<void>;
  clearResult(fixtureId: string): Promise<void>;
}

type RecordUpdate = (record: MatchRecord, connection: SqlConnection) => MatchRecord | Promise<MatchRecord>;

export const recordStore: StoreDefinition<RecordState> = (store, { database, getStore }) => {
  /** Every action writes through here, from the stored record and in one transaction. */
  async function updateRecord(fixtureId: string, update: RecordUpdate): Promise<void> {
    const [before, after] = await database.write(async (connection) => {
      const storedRecord = await readMatchRecord(connection, fixtureId);
      const record = await update(storedRecord, connection);
      await writeMatchRecord(connection, record);
      return [storedRecord, record];
    });
    if (!hasSameMinutes(before.playerMatches, after.playerMatches)) {
      void getStore(tournamentStore).getState().rebalanceDay(after.fixture);
    }
  }

  function editRecord(fixtureId: string, edit: RecordUpdate): Promise<void> {
    return updateRecord(fixtureId, (record, connection) => {
      if (!hasRecord(record.fixture)) throw new UserError('This match has no result yet.');
      return edit(record, connection);
    });
  }

  return {
    dataByFixtureId: {},

    async loadRecord(fixtureId) {
      const data = await database.read((connection) => readRecordData(connection, fixtureId));
      store.setState(({ dataByFixtureId }) => ({ dataByFixtureId: { ...dataByFixtureId, [fixtureId]: data } }));
    },

    saveManualResult: (result) =>
      updateRecord(result.fixture.id, async ({ fixture }, connection) => {
        if (!isAwaitingKickOff(fixture)) throw new UserError('This match has already kicked off or has a result.');
        const plan = await selectPlannedSegments(connection, fixture.id);
        return addPlannedChanges(result, plan, { fixtureId: fixture.id, createId });
      }),

    saveMatchEvent: (fixtureId, draft) =>
      editRecord(fixtureId, (record) => setEvents(record, saveEvent(record.events, draft, { fixtureId, createId }))),

    removeMatchEvent: (fixtureId, eventId) =>
      editRecord(fixtureId, (record) => setEvents(record, deleteEvent(record.events, eventId))),

    savePlayerMinutes: (fixtureId, playerId, edit) =>
      editRecord(fixtureId, (record) => setPlayerMinutes(record, playerId, edit)),

    removePlayerMatch: (fixtureId, playerId) => editRecord(fixtureId, (record) => excludePlayer(record, playerId)),

    savePlayedHalfMinutes: (fixtureId, minuteCounts) =>
      editRecord(fixtureId, (record) => setPlayedHalfMinutes(record, minuteCounts)),

    saveReviews: (fixtureId, reviews) => editRecord(fixtureId, (record) => setReviews(record, reviews)),

    clearResult: (fixtureId) =>
      editRecord(fixtureId, async (record, connection) => {
        const rota = await selectRota(connection, fixtureId);
        if (rota) await deleteSegmentsAfterVersion(connection, fixtureId, rota.version);
        return clearRecord(record, rota !== null);
      }),
  };
};
