import { omit } from 'es-toolkit';
import { selectLatestRotaSettings, selectRotaSettings } from '@/database/queries/rotaSettings';
import type { SqlConnection } from '@/database/SqlConnection';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getDefaultRotaOptions, listKeeperIds, NAMED_KEEPER_COUNTS, resolveKeepers } from '@/engine/rota/settings';
import type { RotaOptions } from '@/engine/rota/types';
import type { Fixture, FixturePlayer } from '@/types/fixture';

type KeeperOptions = Pick<RotaOptions, 'keeperMode' | 'keeperIds'>;

/**
 * Takes the keeper choice from the latest rota that none of today's keepers missed, so that a stopgap for an absent
 * keeper ends when they return. If too few of the usual keepers are present today, the default mode is the stopgap.
 */
async function inheritKeeperOptions(
  connection: SqlConnection,
  fixture: Fixture,
  players: readonly FixturePlayer[],
): Promise<KeeperOptions> {
  const presentPlayers = players.filter((player) => player.present);
  const presentKeeperIds = listKeeperIds(presentPlayers);
  const defaults = getDefaultRotaOptions(presentPlayers);
  const usual = (await selectLatestRotaSettings(connection, fixture.teamId, presentKeeperIds)) ?? defaults;
  const isShortOfKeepers =
    resolveKeepers(usual, presentPlayers).mustChoose &&
    presentKeeperIds.length < Math.min(NAMED_KEEPER_COUNTS[usual.keeperMode], listKeeperIds(players).length);
  const { keeperMode, keeperIds } = isShortOfKeepers ? defaults : usual;
  return { keeperMode, keeperIds };
}

async function inheritRotaOptions(
  connection: SqlConnection,
  fixture: Fixture,
  players: readonly FixturePlayer[],
): Promise<RotaOptions> {
  const latest = await selectLatestRotaSettings(connection, fixture.teamId);
  if (!latest) return getDefaultRotaOptions(players.filter((player) => player.present));
  return { ...omit(latest, ['fixtureId']), ...(await inheritKeeperOptions(connection, fixture, players)) };
}

/** Returns the fixture's own settings, else the team's last, else the defaults. `players` includes the absent ones. */
export async function loadRotaOptions(
  connection: SqlConnection,
  fixture: Fixture,
  players: readonly FixturePlayer[],
): Promise<RotaOptions> {
  const own = await selectRotaSettings(connection, fixture.id);
  return own ? omit(own, ['fixtureId']) : inheritRotaOptions(connection, fixture, players);
}

/** Fits `options` to the fixture's length and to who is present. `keeperIds` is incomplete if the coach must choose. */
export function fitRotaOptions(
  options: RotaOptions,
  fixture: Fixture,
  presentPlayers: readonly FixturePlayer[],
): RotaOptions {
  return {
    ...options,
    keeperIds: resolveKeepers(options, presentPlayers).keeperIds,
    changeEvery: options.changeEvery === null ? null : Math.min(options.changeEvery, fixture.halfLength),
    customChanges: options.customChanges?.filter((minute) => minute < getMatchMinutes(fixture)) ?? null,
  };
}
