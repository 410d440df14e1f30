import { selectFixturePlayers } from '@/database/queries/availability';
import { selectRota } from '@/database/queries/rotas';
import { selectTeam } from '@/database/queries/teams';
import type { SqlConnection } from '@/database/SqlConnection';
import { findLedgerEntry } from '@/engine/fairness/ledger';
import { getFormation } from '@/engine/formations';
import type { RotaInput, RotaOptions } from '@/engine/rota/types';
import type { Fixture, FixturePlayer } from '@/types/fixture';
import { KEEPER_CREDIT_WEIGHTS } from '@/types/team';
import { loadLedger } from '../fairness/loadLedger';
import { loadDayTotals } from './loadDayTotals';
import { fitRotaOptions, loadRotaOptions } from './loadRotaOptions';
import { toRotaPlayer } from './toRotaPlayer';

export interface RotaInputOverrides {
  /** Defaults to the result of `loadRotaOptions`. Either is fitted to the fixture. */
  settings?: RotaOptions;
  /** Defaults to the stored rota's seed. */
  seed?: number;
  /** Defaults to the stored availability. Only those marked `present` are planned for. */
  players?: readonly FixturePlayer[];
}

/** Differs between fixtures, so that the same squad does not get the same rota every week. */
function getFirstSeed(fixture: Fixture): number {
  return Number(fixture.kickOff.replace(/\D/g, '').slice(-8));
}

/** Gathers everything that the engine needs to plan `fixture`. */
export async function loadRotaInput(
  connection: SqlConnection,
  fixture: Fixture,
  overrides: RotaInputOverrides = {},
): Promise<RotaInput> {
  const players = overrides.players ?? (await selectFixturePlayers(connection, fixture));
  const presentPlayers = players.filter((player) => player.present);
  const settings = overrides.settings ?? (await loadRotaOptions(connection, fixture, players));
  const { teamId, seasonId, tournamentDayId } = fixture;
  const team = await selectTeam(connection, teamId);
  const ledger = await loadLedger(connection, { teamId, seasonId, excludedTournamentDayId: tournamentDayId });
  const dayTotals = await loadDayTotals(connection, fixture);
  return {
    slots: getFormation(fixture.formationId).slots.map((slot) => slot.position),
    halves: fixture.halves,
    halfLength: fixture.halfLength,
    settings: fitRotaOptions(settings, fixture, presentPlayers),
    players: presentPlayers.map((player) => ({
      ...toRotaPlayer(player, fixture),
      season: findLedgerEntry(ledger, player.id),
      day: dayTotals[player.id],
    })),
    seed: overrides.seed ?? (await selectRota(connection, fixture.id))?.seed ?? getFirstSeed(fixture),
    keeperCreditWeight: KEEPER_CREDIT_WEIGHTS[team.keeperCredit],
  };
}
