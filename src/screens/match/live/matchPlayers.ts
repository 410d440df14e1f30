import { compact } from 'es-toolkit';
import { getSlotPosition, listBenchIds, listPitchIds } from '@/engine/match/lineup';
import type { PlayerStatus } from '@/engine/match/MatchState';
import type { ShownMatch } from '@/store/match/matchStore';
import type { Player, Position } from '@/types/player';

const STATUS_LABELS: Record<Exclude<PlayerStatus, 'available'>, string> = {
  expected: 'Due later',
  injured: 'Out',
  sinBin: 'Sin bin',
  dismissed: 'Sent off',
};

export function findPlayer({ players }: ShownMatch, playerId: string | null): Player | undefined {
  return players.find((player) => player.id === playerId);
}

/** Forwards come first, because they score most of the goals. */
export function listPitchPlayers(match: ShownMatch): Player[] {
  return compact(listPitchIds(match.state).map((playerId) => findPlayer(match, playerId))).reverse();
}

export function listBenchPlayers({ players, state }: ShownMatch): Player[] {
  const benchIds = listBenchIds(state);
  return players.filter((player) => benchIds.includes(player.id));
}

/** `undefined` selects the players who are absent. */
export function listPlayersWithStatus(
  { players, state }: ShownMatch,
  ...statuses: (PlayerStatus | undefined)[]
): Player[] {
  return players.filter((player) => statuses.includes(state.statuses[player.id]));
}

export function getPlayerPosition({ state }: ShownMatch, playerId: string): Position | null {
  const slotIndex = state.lineup.indexOf(playerId);
  return slotIndex < 0 ? null : getSlotPosition(state.setup, slotIndex);
}

export function getMinutesPlayed({ minutesByPlayerId }: ShownMatch, playerId: string): number {
  return minutesByPlayerId[playerId]?.minutesPlayed ?? 0;
}

/** Returns the minutes of a player who can play, or else why they cannot. */
export function getStatusText(match: ShownMatch, playerId: string): string {
  const status: PlayerStatus | undefined = match.state.statuses[playerId];
  if (status === undefined) return 'Not here';
  return status === 'available' ? `${getMinutesPlayed(match, playerId)} min` : STATUS_LABELS[status];
}

/** Returns which way the player goes in the change that the card shows. */
export function getChangeDirection(match: ShownMatch, playerId: string): 'on' | 'off' | null {
  const shownChange = match.heldChange ?? (match.isChangeDue ? match.lastChange : match.nextChange);
  const substitutions = shownChange?.change.substitutions ?? [];
  if (substitutions.some((substitution) => substitution.onPlayerId === playerId)) return 'on';
  return substitutions.some((substitution) => substitution.offPlayerId === playerId) ? 'off' : null;
}
