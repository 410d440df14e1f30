import type { Backup } from '@/types/backup';
import type { Team } from '@/types/team';
import { hasRecord } from '../fixtures/fixtureFacts';

export interface BackupTeamSummary {
  team: Team;
  /** Archived players included. */
  playerCount: number;
  fixtureCount: number;
  playedCount: number;
}

export interface BackupSummary {
  exportedAt: string;
  teams: BackupTeamSummary[];
  playerCount: number;
  fixtureCount: number;
  photoCount: number;
  /** Null unless a match was live at the time of the export. */
  liveOpponent: string | null;
}

export function summariseBackup({ exportedAt, tables, photos }: Backup): BackupSummary {
  return {
    exportedAt,
    teams: tables.teams.map((team) => {
      const fixtures = tables.fixtures.filter(({ teamId }) => teamId === team.id);
      return {
        team,
        playerCount: tables.players.filter(({ teamId }) => teamId === team.id).length,
        fixtureCount: fixtures.length,
        playedCount: fixtures.filter(hasRecord).length,
      };
    }),
    playerCount: tables.players.length,
    fixtureCount: tables.fixtures.length,
    photoCount: photos.length,
    liveOpponent: tables.fixtures.find(({ status }) => status === 'live')?.opponent ?? null,
  };
}
