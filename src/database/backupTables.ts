import type { TableName, TableRow } from '@/types/backup';
import { availabilityTable } from './queries/availability';
import { fixturesTable } from './queries/fixtures';
import { liveLogEntriesTable } from './queries/liveLogEntries';
import { matchEventsTable } from './queries/matchEvents';
import { playerMatchesTable } from './queries/playerMatches';
import { playersTable } from './queries/players';
import { rotasTable } from './queries/rotas';
import { rotaSegmentsTable } from './queries/rotaSegments';
import { rotaSettingsTable } from './queries/rotaSettings';
import { seasonsTable } from './queries/seasons';
import { teamsTable } from './queries/teams';
import { tournamentDaysTable } from './queries/tournamentDays';
import type { Table } from './table';

/** Every table of the database. The compiler keeps this in step with `backupTablesSchema`. */
export const BACKUP_TABLES: { [Name in TableName]: Table<TableRow<Name>> } = {
  teams: teamsTable,
  seasons: seasonsTable,
  players: playersTable,
  tournamentDays: tournamentDaysTable,
  fixtures: fixturesTable,
  availability: availabilityTable,
  rotaSettings: rotaSettingsTable,
  rotas: rotasTable,
  rotaSegments: rotaSegmentsTable,
  matchEvents: matchEventsTable,
  playerMatches: playerMatchesTable,
  liveLogEntries: liveLogEntriesTable,
};
