import { range } from 'es-toolkit';
import { prepareDatabase } from '@/database/Database';
import { replaceAllTables, selectAllTables } from '@/database/queries/backup';
import type { Services } from '@/services/types';
import type { Backup, BackupTables } from '@/types/backup';
import type { RotaSegment } from '@/types/rota';
import { PICKED_PHOTO_BASE64 } from '../fakes/photoStorage';
import {
  buildAvailability,
  buildFixture,
  buildMatchEvent,
  buildPlayedFixture,
  buildPlayer,
  buildPlayerMatch,
  buildRota,
  buildRotaSettings,
  buildSeason,
  buildSquad,
  buildTeam,
  buildTournamentDay,
  FIXTURE_ID,
} from './entities';

export const LIVE_FIXTURE_ID = 'fixture-live';

/** Returns one half of the live 3v3 match, with "player-1" to "player-3" on the pitch. */
function buildLiveSegment(halfIndex: number): RotaSegment {
  const slotPositions = ['GK', 'DEF', 'FWD'] as const;
  return {
    id: `segment-${halfIndex + 1}`,
    fixtureId: LIVE_FIXTURE_ID,
    startMinute: halfIndex * 25,
    endMinute: (halfIndex + 1) * 25,
    version: 1,
    assignments: slotPositions.map((slotPosition, slotIndex) => ({
      playerId: `player-${slotIndex + 1}`,
      slotIndex,
      slotPosition,
    })),
  };
}

/** Returns a valid backup with two teams, a played match, a live match, a photo and a row in every table. */
export function buildBackup(): Backup {
  const squad = buildSquad(4);
  const roster = squad.map(({ id }) => ({ playerId: id, arrivedMinute: null }));
  return {
    exportedAt: '2027-01-10T18:30:00.000Z',
    photos: [{ playerId: 'player-1', jpegBase64: PICKED_PHOTO_BASE64 }],
    tables: {
      teams: [buildTeam(), buildTeam({ id: 'team-2', name: 'Riverside U8' })],
      seasons: [buildSeason(), buildSeason({ id: 'season-2', teamId: 'team-2' })],
      players: [...squad, buildPlayer({ id: 'other-player', teamId: 'team-2', name: 'Zoë O’Neil', number: 1 })],
      tournamentDays: [buildTournamentDay()],
      fixtures: [
        buildPlayedFixture({ ourScore: 1 }),
        buildFixture({ id: LIVE_FIXTURE_ID, opponent: 'Hillside Colts', format: 3, status: 'live' }),
      ],
      availability: [buildAvailability()],
      rotaSettings: [buildRotaSettings({ fixtureId: LIVE_FIXTURE_ID, keeperMode: 'single', keeperIds: ['player-1'] })],
      rotas: [buildRota({ fixtureId: LIVE_FIXTURE_ID })],
      rotaSegments: range(2).map(buildLiveSegment),
      matchEvents: [
        buildMatchEvent({ id: 'goal-1', playerId: 'player-1' }),
        buildMatchEvent({ id: 'assist-1', sequence: 1, type: 'assist', playerId: 'player-2', linkedEventId: 'goal-1' }),
      ],
      playerMatches: [buildPlayerMatch({ fixtureId: FIXTURE_ID })],
      liveLogEntries: [
        {
          fixtureId: LIVE_FIXTURE_ID,
          sequence: 0,
          occurredAt: Date.parse('2027-01-11T08:55:00Z'),
          clockMs: 0,
          action: { type: 'kickOff', planVersion: 1, roster },
        },
      ],
    },
  };
}

export async function writeTables(services: Pick<Services, 'openConnection'>, tables: BackupTables): Promise<void> {
  const database = await prepareDatabase(await services.openConnection());
  await database.write((connection) => replaceAllTables(connection, tables));
}

export async function readTables(services: Pick<Services, 'openConnection'>): Promise<BackupTables> {
  const database = await prepareDatabase(await services.openConnection());
  return database.read(selectAllTables);
}
