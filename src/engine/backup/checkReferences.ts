import type { Backup, BackupTables } from '@/types/backup';
import type { LiveAction } from '@/types/liveAction';
import { FORMATIONS } from '../formations';
import { checkRows, checkTable, ROW_LABELS } from './damage';

type OptionalId = string | null;

/** Returns the fault of a reference to `id` from a row of the team `teamId`. A null `id` references nothing. */
type ReferenceCheck = (id: OptionalId, teamId: string) => string | null;

function describeMissingRow(rowLabel: string): string {
  return `refers to a ${rowLabel} that isn’t in the file`;
}

function createReferenceCheck(rows: readonly { id: string; teamId: string }[], rowLabel: string): ReferenceCheck {
  const teamIdsById = new Map(rows.map(({ id, teamId }) => [id, teamId]));
  return (id, teamId) => {
    if (id === null || teamIdsById.get(id) === teamId) return null;
    return teamIdsById.has(id) ? `refers to another team’s ${rowLabel}` : describeMissingRow(rowLabel);
  };
}

function checkTeamReferences(tables: BackupTables): void {
  const teamIds = new Set(tables.teams.map(({ id }) => id));
  for (const name of ['seasons', 'players', 'tournamentDays', 'fixtures'] as const) {
    checkTable(tables, name, ({ teamId }) => (teamIds.has(teamId) ? null : describeMissingRow(ROW_LABELS.teams)));
  }
}

function checkCalendarReferences(tables: BackupTables): void {
  const findSeasonFault = createReferenceCheck(tables.seasons, ROW_LABELS.seasons);
  const findDayFault = createReferenceCheck(tables.tournamentDays, ROW_LABELS.tournamentDays);
  for (const name of ['tournamentDays', 'fixtures'] as const) {
    checkTable(tables, name, ({ seasonId, teamId }) => findSeasonFault(seasonId, teamId));
  }
  checkTable(tables, 'fixtures', ({ tournamentDayId, teamId }) => findDayFault(tournamentDayId, teamId));
}

function checkFormationReferences(tables: BackupTables): void {
  const formatsByFormationId = new Map(FORMATIONS.map(({ id, format }) => [id, format]));
  checkTable(tables, 'fixtures', ({ formationId, format }) =>
    formatsByFormationId.get(formationId) === format ? null : 'has a formation that doesn’t exist for its format',
  );
}

function listActionPlayerIds(action: LiveAction): OptionalId[] {
  if (action.type === 'kickOff') return action.roster.map(({ playerId }) => playerId);
  if (action.type === 'injury') return [action.playerId, action.replacementId];
  return 'playerId' in action ? [action.playerId] : [];
}

/** Each row of these tables belongs to a fixture, and may name only players of that fixture's team. */
function checkMatchReferences(tables: BackupTables): void {
  const teamIdsByFixtureId = new Map(tables.fixtures.map(({ id, teamId }) => [id, teamId]));
  const findPlayerFault = createReferenceCheck(tables.players, ROW_LABELS.players);

  function findFault({ fixtureId }: { fixtureId: string }, playerIds: readonly OptionalId[]): string | null {
    const teamId = teamIdsByFixtureId.get(fixtureId);
    if (teamId === undefined) return describeMissingRow(ROW_LABELS.fixtures);
    return playerIds.map((playerId) => findPlayerFault(playerId, teamId)).find((fault) => fault !== null) ?? null;
  }

  checkTable(tables, 'availability', (row) => findFault(row, [row.playerId]));
  checkTable(tables, 'rotaSettings', (row) => findFault(row, row.keeperIds));
  checkTable(tables, 'rotas', (row) => findFault(row, []));
  checkTable(tables, 'rotaSegments', (row) =>
    findFault(
      row,
      row.assignments.map(({ playerId }) => playerId),
    ),
  );
  checkTable(tables, 'matchEvents', (row) => findFault(row, [row.playerId, row.replacedPlayerId]));
  checkTable(tables, 'playerMatches', (row) => findFault(row, [row.playerId]));
  checkTable(tables, 'liveLogEntries', (row) => findFault(row, listActionPlayerIds(row.action)));
}

function checkEventLinks(tables: BackupTables): void {
  const fixtureIdsByEventId = new Map(tables.matchEvents.map(({ id, fixtureId }) => [id, fixtureId]));
  checkTable(tables, 'matchEvents', ({ linkedEventId, fixtureId }) =>
    linkedEventId === null || fixtureIdsByEventId.get(linkedEventId) === fixtureId
      ? null
      : 'refers to a goal that isn’t in its match',
  );
}

function checkPlanReferences(tables: BackupTables): void {
  const planKeys = new Set(tables.rotaSegments.map(({ fixtureId, version }) => `${fixtureId} ${version}`));
  const findFault = (fixtureId: string, version: number) =>
    planKeys.has(`${fixtureId} ${version}`) ? null : 'refers to line-ups that aren’t in the file';

  checkTable(tables, 'rotas', ({ fixtureId, version }) => findFault(fixtureId, version));
  checkTable(tables, 'liveLogEntries', ({ fixtureId, action }) =>
    'planVersion' in action ? findFault(fixtureId, action.planVersion) : null,
  );
}

function checkPhotoReferences({ tables, photos }: Backup): void {
  const playerIds = new Set(tables.players.map(({ id }) => id));
  checkRows(photos, ROW_LABELS.photos, ({ playerId }) =>
    playerIds.has(playerId) ? null : describeMissingRow(ROW_LABELS.players),
  );
}

/** Checks the foreign keys, and what they cannot express: ids inside JSON columns, and references across teams. */
export function checkReferences(backup: Backup): void {
  checkTeamReferences(backup.tables);
  checkCalendarReferences(backup.tables);
  checkFormationReferences(backup.tables);
  checkMatchReferences(backup.tables);
  checkEventLinks(backup.tables);
  checkPlanReferences(backup.tables);
  checkPhotoReferences(backup);
}
