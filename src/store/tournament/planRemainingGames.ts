import { selectTournamentGames } from '@/database/queries/fixtures';
import { selectRota } from '@/database/queries/rotas';
import { selectPlannedSegments } from '@/database/queries/rotaSegments';
import type { SqlConnection } from '@/database/SqlConnection';
import { isAwaitingKickOff } from '@/engine/fixtures/fixtureFacts';
import { isKickOffLongPast } from '@/engine/fixtures/kickOff';
import { planTournamentDay, type TournamentGame } from '@/engine/rota/planTournamentDay';
import type { RotaInput, RotaOptions } from '@/engine/rota/types';
import { UserError } from '@/types/errors';
import type { Fixture } from '@/types/fixture';
import { loadFixtureSummaries } from '../fixtures/loadFixtureSummaries';
import { loadDayTotals } from '../rota/loadDayTotals';
import { loadRotaInput } from '../rota/loadRotaInput';
import { mustChooseKeeper } from '../rota/loadRotaPlan';
import { saveRota } from '../rota/saveRota';

/** Thrown when neither the settings nor the GK listings settle who goes in goal in one of the day's games. */
export class KeeperChoiceError extends UserError {
  constructor(fixture: Fixture) {
    super(
      `The game against ${fixture.opponent} is short of a keeper. Choose keepers who play all day, or give everyone a turn.`,
    );
  }
}

export interface DayPlanRequest {
  /** Applies to every remaining game. Without it each game keeps its own settings, or inherits the team's last. */
  settings?: RotaOptions;
  isReplacingHandEdits: boolean;
}

interface RemainingGame extends TournamentGame {
  fixture: Fixture;
}

function checkGameInput(fixture: Fixture, input: RotaInput): void {
  if (input.players.length === 0) throw new UserError(`Tick who’s playing against ${fixture.opponent} first.`);
  if (mustChooseKeeper(input)) throw new KeeperChoiceError(fixture);
}

async function savePlans(connection: SqlConnection, games: readonly RemainingGame[], now: number): Promise<void> {
  if (games.length === 0) return;
  const plan = planTournamentDay(games, await loadDayTotals(connection, games[0].fixture));
  for (const [index, { fixture, fixedSegments }] of games.entries()) {
    if (!fixedSegments) await saveRota(connection, fixture, { ...plan.games[index], now });
  }
}

export async function selectRemainingGames(connection: SqlConnection, tournamentDayId: string): Promise<Fixture[]> {
  return (await selectTournamentGames(connection, tournamentDayId)).filter(isAwaitingKickOff);
}

/** Plans every game of the day that has not kicked off. */
export async function planRemainingGames(
  connection: SqlConnection,
  tournamentDayId: string,
  { settings, isReplacingHandEdits, now }: DayPlanRequest & { now: number },
): Promise<void> {
  const games: RemainingGame[] = [];
  for (const fixture of await selectRemainingGames(connection, tournamentDayId)) {
    const input = await loadRotaInput(connection, fixture, { settings });
    const isFixed = !isReplacingHandEdits && (await selectRota(connection, fixture.id))?.editedByHand;
    if (!isFixed) checkGameInput(fixture, input);
    const fixedSegments = isFixed ? await selectPlannedSegments(connection, fixture.id) : undefined;
    games.push({ fixture, input, fixedSegments });
  }
  await savePlans(connection, games, now);
}

/**
 * Re-plans the games that remain on a day from the minutes actually played. It leaves alone a rota that is edited by
 * hand; one that is out of date, since planning it may need a choice from the coach; and one that comes before a played
 * game or is long past, since its result is still to be entered from it.
 */
export async function rebalanceRemainingGames(
  connection: SqlConnection,
  { teamId, tournamentDayId }: { teamId: string; tournamentDayId: string },
  now: number,
): Promise<void> {
  const fixtures = await selectTournamentGames(connection, tournamentDayId);
  const summaries = await loadFixtureSummaries(connection, teamId, fixtures);
  const games: RemainingGame[] = [];
  for (const [index, { fixture, stage, rota }] of summaries.entries()) {
    if (stage !== 'ready') continue;
    const isAwaitingResult = isKickOffLongPast(fixture.kickOff, now) || !fixtures.slice(index).every(isAwaitingKickOff);
    const isFixed = rota?.editedByHand || isAwaitingResult;
    const fixedSegments = isFixed ? await selectPlannedSegments(connection, fixture.id) : undefined;
    games.push({ fixture, input: await loadRotaInput(connection, fixture), fixedSegments });
  }
  await savePlans(connection, games, now);
}
