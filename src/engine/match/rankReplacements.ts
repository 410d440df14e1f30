import { sortBy } from 'es-toolkit';
import type { Player, Position } from '@/types/player';
import type { MatchView } from './matchView';

/** Orders `candidates` for `position`: the goal goes to a listed keeper first, any other to whoever has played least. */
export function rankReplacements(view: MatchView, candidates: readonly Player[], position: Position): Player[] {
  const isGoal = position === 'GK';
  const getListingRank = (player: Player) => Number(!player.positions.includes(position));
  return sortBy(candidates, [
    (player) => Number(isGoal && player.notInGoal),
    (player) => (isGoal ? getListingRank(player) : 0),
    (player) => view.minutesByPlayerId[player.id]?.minutesPlayed ?? 0,
    getListingRank,
  ]);
}
