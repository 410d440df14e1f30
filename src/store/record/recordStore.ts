import { deleteSegmentsAfterVersion } from '@/database/queries/replannedSegments';
import { selectRota } from '@/database/queries/rotas';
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
import { UserError } from '@/types/errors';
import { createId } from '../core/createId';
import type { StoreDefinition } from '../core/StoreContext';
import { rebalanceTournamentDay } from '../tournament/planRemainingGames';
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

export const recordStore: StoreDefinition<RecordState> = (store, { database, services }) => {
  /** Every action writes through here, from the stored record and in one transaction. */
  function updateRecord(fixtureId: string, update: RecordUpdate): Promise<void> {
    return database.write(async (connection) => {
      const storedRecord = await readMatchRecord(connection, fixtureId);
      const record = await update(storedRecord, connection);
      await writeMatchRecord(connection, record);
      if (!hasSameMinutes(storedRecord.playerMatches, record.playerMatches)) {
        await rebalanceTournamentDay(connection, record.fixture, services.clock.getNow());
      }
    });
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
      updateRecord(result.fixture.id, ({ fixture }) => {
        if (!isAwaitingKickOff(fixture)) throw new UserError('This match has already kicked off or has a result.');
        return result;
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
