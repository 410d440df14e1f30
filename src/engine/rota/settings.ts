import { uniq } from 'es-toolkit';
import type { KeeperMode } from '@/types/rota';
import type { RotaOptions, RotaPlayer } from './types';

type KeeperCandidate = Pick<RotaPlayer, 'id' | 'positions' | 'notInGoal'>;

export const DEFAULT_CHANGE_INTERVAL = 5;

/** How many keepers each mode names in `keeperIds`. */
export const NAMED_KEEPER_COUNTS: Record<KeeperMode, number> = { single: 1, shared: 2, everyone: 0 };

/** `short` is P < S and `exact` is P = S. Neither has a bench, so their segments are the halves and they get no alerts. */
export type SquadStatus = 'empty' | 'short' | 'exact' | 'bench';

export function getSquadStatus(playerCount: number, slotCount: number): SquadStatus {
  if (playerCount === 0) return 'empty';
  if (playerCount < slotCount) return 'short';
  return playerCount === slotCount ? 'exact' : 'bench';
}

export function listKeeperIds(players: readonly KeeperCandidate[]): string[] {
  return players.filter((player) => player.positions.includes('GK') && !player.notInGoal).map((player) => player.id);
}

/** Returns the `players` who may go in goal. Somebody must, so a mark that all of them have excludes nobody. */
export function listEligibleKeepers<Candidate extends KeeperCandidate>(players: readonly Candidate[]): Candidate[] {
  const unmarkedPlayers = players.filter((player) => !player.notInGoal);
  return unmarkedPlayers.length > 0 ? unmarkedPlayers : [...players];
}

export interface KeeperChoice {
  /** In order of play. Incomplete while `mustChoose` is true. */
  readonly keeperIds: string[];
  /** True when neither the earlier choice nor the GK listings settle who goes in goal. */
  readonly mustChoose: boolean;
}

/** Keeps the chosen keepers who are among the present `players`, and completes them where the GK listings settle who. */
export function resolveKeepers(
  settings: Pick<RotaOptions, 'keeperMode' | 'keeperIds'>,
  players: readonly KeeperCandidate[],
): KeeperChoice {
  const eligibleIds = listEligibleKeepers(players).map((player) => player.id);
  const requiredCount = Math.min(NAMED_KEEPER_COUNTS[settings.keeperMode], eligibleIds.length);
  const chosenIds = uniq(settings.keeperIds.filter((id) => eligibleIds.includes(id))).slice(0, requiredCount);
  const suggestedIds = uniq([...chosenIds, ...listKeeperIds(players)]);
  const keeperIds = suggestedIds.length <= requiredCount ? suggestedIds : chosenIds;
  return { keeperIds, mustChoose: keeperIds.length < requiredCount };
}

/** Returns the settings of a team's first rota. With three or more GK-listed `players`, the coach must still choose two. */
export function getDefaultRotaOptions(players: readonly KeeperCandidate[]): RotaOptions {
  const keeperMode = listKeeperIds(players).length >= 2 ? 'shared' : 'everyone';
  return {
    keeperMode,
    keeperIds: resolveKeepers({ keeperMode, keeperIds: [] }, players).keeperIds,
    positionMode: 'cover',
    abilityBalance: true,
    strongStart: false,
    strongFinish: false,
    fewerChanges: false,
    changeEvery: DEFAULT_CHANGE_INTERVAL,
    customChanges: null,
  };
}
