import { sumBy } from 'es-toolkit';
import type { MinuteRange, RotaPlayer } from './types';

export function getRangeMinutes(range: MinuteRange): number {
  return range.endMinute - range.startMinute;
}

export function containsMinute(range: MinuteRange, minute: number): boolean {
  return range.startMinute <= minute && minute < range.endMinute;
}

function getOverlapMinutes(first: MinuteRange, second: MinuteRange): number {
  return Math.max(0, Math.min(first.endMinute, second.endMinute) - Math.max(first.startMinute, second.startMinute));
}

/** Returns the `availability` of a player who stays from `arrivedMinute` (null for kick-off) to the end. */
export function getArrivalAvailability(arrivedMinute: number | null, matchMinutes: number): MinuteRange[] {
  return [{ startMinute: Math.min(arrivedMinute ?? 0, matchMinutes), endMinute: matchMinutes }];
}

export function getAvailableMinutes(player: RotaPlayer, range: MinuteRange): number {
  return sumBy(player.availability ?? [range], (window) => getOverlapMinutes(window, range));
}

export function isAvailableThroughout(player: RotaPlayer, range: MinuteRange): boolean {
  return getAvailableMinutes(player, range) >= getRangeMinutes(range);
}

/** Returns, by player index, who is available throughout `range`. */
export function listAvailability(players: readonly RotaPlayer[], range: MinuteRange): boolean[] {
  return players.map((player) => isAvailableThroughout(player, range));
}
