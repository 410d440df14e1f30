import type { StoreApi } from 'zustand';
import { upsertAvailability } from '@/database/queries/availability';
import { selectRotasOfFixtures } from '@/database/queries/fixtureList';
import { selectTournamentGames, upsertFixtures } from '@/database/queries/fixtures';
import {
  deleteTournamentDay,
  selectTournamentDay,
  selectTournamentDayOrNull,
  upsertTournamentDay,
} from '@/database/queries/tournamentDays';
import type { SqlConnection } from '@/database/SqlConnection';
import { checkFixtureDeletion } from '@/engine/fixtures/checkFixtureEdit';
import type { PlayerMinuteTotals } from '@/engine/fixtures/dayTotals';
import type { DayDetails } from '@/engine/fixtures/fixtureDetails';
import type { FixtureSummary } from '@/engine/fixtures/fixtureSummary';
import { joinKickOff, splitKickOff } from '@/engine/fixtures/kickOff';
import type { Fixture, TournamentDay } from '@/types/fixture';
import { createId } from '../core/createId';
import type { StoreDefinition } from '../core/StoreContext';
import { ensureSeason } from '../ensureSeason';
import { loadFixtureSummaries } from '../fixtures/loadFixtureSummaries';
import { loadPlayerMinutes } from '../fixtures/loadPlayerMinutes';
import { teamStore } from '../teamStore';
import {
  planRemainingGames,
  rebalanceRemainingGames,
  selectRemainingGames,
  type DayPlanRequest,
} from './planRemainingGames';

export interface DayDetail {
  day: TournamentDay;
  games: FixtureSummary[];
  playerMinutes: PlayerMinuteTotals[];
}

export interface TournamentState {
  detailsById: Partial<Record<string, DayDetail>>;
  /** The days whose last rebalance failed, and that have not been planned since. */
  unbalancedDayIds: readonly string[];
  /** Resolves to false for a deleted day and keeps its last detail, so that its screen does not change as it closes. */
  loadDay(tournamentDayId: string): Promise<boolean>;
  createDay(teamId: string, details: DayDetails): Promise<TournamentDay>;
  /** A new date moves the day's games with it. */
  updateDay(tournamentDayId: string, details: DayDetails): Promise<void>;
  removeDay(tournamentDayId: string): Promise<void>;
  /** Applies to every game that has not kicked off. */
  setDayPresence(tournamentDayId: string, playerIds: readonly string[], present: boolean): Promise<void>;
  /** Returns the remaining games whose rota was edited by hand. */
  listHandEditedGames(tournamentDayId: string): Promise<Fixture[]>;
  /** Screens call this through `usePlanDay`, which asks before replacing a rota edited by hand. */
  planDay(tournamentDayId: string, request: DayPlanRequest): Promise<void>;
  /**
   * Call it once a change to `fixture`'s minutes is committed. It is a transaction of its own and never rejects, so that
   * it can neither roll back nor delay a result. It does nothing for a fixture outside a tournament day.
   */
  rebalanceDay(fixture: Fixture): Promise<void>;
}

async function readDetail(connection: SqlConnection, tournamentDayId: string): Promise<DayDetail | null> {
  const day = await selectTournamentDayOrNull(connection, tournamentDayId);
  if (!day) return null;
  const games = await loadFixtureSummaries(connection, day.teamId, await selectTournamentGames(connection, day.id));
  return { day, games, playerMinutes: await loadPlayerMinutes(connection, day.teamId, games) };
}

async function writeDay(connection: SqlConnection, draft: Omit<TournamentDay, 'seasonId'>): Promise<TournamentDay> {
  const { id: seasonId } = await ensureSeason(connection, draft.teamId, draft.date);
  const day = { ...draft, seasonId };
  await upsertTournamentDay(connection, day);
  const movedGames = (await selectTournamentGames(connection, day.id)).map((game) => ({
    ...game,
    seasonId,
    kickOff: joinKickOff({ ...splitKickOff(game.kickOff), date: day.date }),
  }));
  await upsertFixtures(connection, movedGames);
  return day;
}

function setDayBalanced(store: StoreApi<TournamentState>, tournamentDayId: string, isBalanced: boolean): void {
  const otherIds = store.getState().unbalancedDayIds.filter((id) => id !== tournamentDayId);
  store.setState({ unbalancedDayIds: isBalanced ? otherIds : [...otherIds, tournamentDayId] });
}

export const tournamentStore: StoreDefinition<TournamentState> = (store, { database, services, getStore }) => ({
  detailsById: {},
  unbalancedDayIds: [],

  async loadDay(tournamentDayId) {
    const detail = await database.read((connection) => readDetail(connection, tournamentDayId));
    if (detail) store.setState(({ detailsById }) => ({ detailsById: { ...detailsById, [tournamentDayId]: detail } }));
    return detail !== null;
  },

  async createDay(teamId, details) {
    const day = await database.write((connection) => writeDay(connection, { ...details, teamId, id: createId() }));
    await getStore(teamStore).getState().loadTeams();
    return day;
  },

  async updateDay(tournamentDayId, details) {
    await database.write(async (connection) =>
      writeDay(connection, { ...(await selectTournamentDay(connection, tournamentDayId)), ...details }),
    );
    await getStore(teamStore).getState().loadTeams();
  },

  removeDay: (tournamentDayId) =>
    database.write(async (connection) => {
      checkFixtureDeletion(await selectTournamentGames(connection, tournamentDayId));
      await deleteTournamentDay(connection, tournamentDayId);
    }),

  setDayPresence: (tournamentDayId, playerIds, present) =>
    database.write(async (connection) => {
      const rows = (await selectRemainingGames(connection, tournamentDayId)).flatMap((game) =>
        playerIds.map((playerId) => ({ fixtureId: game.id, playerId, present, arrivedMinute: null })),
      );
      await upsertAvailability(connection, rows);
    }),

  listHandEditedGames: (tournamentDayId) =>
    database.read(async (connection) => {
      const games = await selectRemainingGames(connection, tournamentDayId);
      const gameIds = games.map((game) => game.id);
      const rotas = await selectRotasOfFixtures(connection, gameIds);
      return games.filter((game) => rotas.some((rota) => rota.fixtureId === game.id && rota.editedByHand));
    }),

  async planDay(tournamentDayId, request) {
    await database.write((connection) =>
      planRemainingGames(connection, tournamentDayId, { ...request, now: services.clock.getNow() }),
    );
    setDayBalanced(store, tournamentDayId, true);
  },

  async rebalanceDay({ teamId, tournamentDayId }) {
    if (tournamentDayId === null) return;
    try {
      await database.write((connection) =>
        rebalanceRemainingGames(connection, { teamId, tournamentDayId }, services.clock.getNow()),
      );
      setDayBalanced(store, tournamentDayId, true);
    } catch {
      // The earlier rotas stay playable. The day's notice offers a retry, which reports the cause.
      setDayBalanced(store, tournamentDayId, false);
    }
  },
});
