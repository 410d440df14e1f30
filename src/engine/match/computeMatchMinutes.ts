import { range, sortBy } from 'es-toolkit';
import type { Position } from '@/types/player';
import type { MatchEvent, PlayerMatch } from '@/types/record';

export type TimelineEvent = Pick<MatchEvent, 'sequence' | 'type' | 'playerId' | 'replacedPlayerId' | 'position'> & {
  minute: number;
};

export interface MatchTimeline {
  /** Every player who was present at any time. An event's effect on any other player is ignored. */
  playerIds: readonly string[];
  starters: readonly { playerId: string; position: Position | null }[];
  /** An event whose minute is unknown has no effect. */
  events: readonly (TimelineEvent | MatchEvent)[];
  halfLength: number;
  /** Credited minutes per half. Half `index` covers the match minutes from `index * halfLength`. */
  playedHalfMinutes: readonly number[];
}

export type PlayerMinutes = Omit<PlayerMatch, 'fixtureId' | 'rating' | 'note' | 'potm'>;

interface PlayerTracker {
  status: 'pitch' | 'bench' | 'unavailable' | 'dismissed';
  /** The current position, or the last one of a player who is off the pitch. */
  position: Position | null;
  yellowCount: number;
  totals: PlayerMinutes;
}

const POSITION_FIELDS = {
  GK: 'keeperMinutes',
  DEF: 'defenceMinutes',
  MID: 'midfieldMinutes',
  FWD: 'forwardMinutes',
} as const;

function createTracker(playerId: string, { starters, events }: MatchTimeline): PlayerTracker {
  const starter = starters.find((candidate) => candidate.playerId === playerId);
  const isLate = events.some((event) => event.type === 'lateArrival' && event.playerId === playerId);
  const position = starter?.position ?? null;
  const substituteStatus = isLate ? 'unavailable' : 'bench';
  return {
    status: starter ? 'pitch' : substituteStatus,
    position,
    yellowCount: 0,
    totals: {
      playerId,
      minutesPlayed: 0,
      keeperMinutes: 0,
      defenceMinutes: 0,
      midfieldMinutes: 0,
      forwardMinutes: 0,
      possibleMinutes: 0,
      started: starter !== undefined,
      startPosition: position,
    },
  };
}

function enterPitch(player: PlayerTracker, position: Position | null): void {
  player.status = 'pitch';
  player.position = position;
}

function leavePitch(player: PlayerTracker | undefined): void {
  if (player?.status === 'pitch') player.status = 'bench';
}

function applyEvent(event: TimelineEvent, trackers: ReadonlyMap<string | null, PlayerTracker>): void {
  const player = trackers.get(event.playerId);
  const replacedPlayer = trackers.get(event.replacedPlayerId);
  if (event.type === 'sub') leavePitch(replacedPlayer);
  if (!player || player.status === 'dismissed') return;

  switch (event.type) {
    case 'sub':
    case 'powerPlayStart':
      return enterPitch(player, event.position ?? replacedPlayer?.position ?? null);
    case 'positionChange':
      player.position = event.position;
      return;
    case 'powerPlayEnd':
      return leavePitch(player);
    case 'injury':
    case 'sinBin':
      player.status = 'unavailable';
      return;
    case 'lateArrival':
    case 'injuryReturn':
    case 'sinBinReturn':
      if (event.position) enterPitch(player, event.position);
      else if (player.status === 'unavailable') player.status = 'bench';
      return;
    case 'yellow':
      player.yellowCount += 1;
      if (player.yellowCount === 2) player.status = 'dismissed';
      return;
    case 'red':
      player.status = 'dismissed';
      return;
  }
}

function creditMinutes({ status, position, totals }: PlayerTracker, minuteCount: number): void {
  if (status === 'pitch' || status === 'bench') totals.possibleMinutes += minuteCount;
  if (status !== 'pitch') return;
  totals.minutesPlayed += minuteCount;
  if (position) totals[POSITION_FIELDS[position]] += minuteCount;
}

/**
 * Returns each player's minutes, in the order of `playerIds`. An event at minute `m` takes effect after `m` minutes.
 *
 * - A `sub` may lack either player. Without a `position`, the substitute takes that of the player replaced.
 * - A `lateArrival`, `injuryReturn` or `sinBinReturn` leads to the pitch if it has a `position`, else to the bench.
 * - A red card or a second yellow is final. Any other player who is put on the pitch counts as available.
 *
 * Any timeline gives position minutes <= `minutesPlayed` <= `possibleMinutes` <= the credited minutes.
 */
export function computeMatchMinutes(timeline: MatchTimeline): PlayerMinutes[] {
  const { playerIds, halfLength, playedHalfMinutes } = timeline;
  const trackers = new Map(playerIds.map((playerId) => [playerId, createTracker(playerId, timeline)]));
  const creditedMinutes = playedHalfMinutes.flatMap((minuteCount, halfIndex) =>
    range(Math.min(minuteCount, halfLength)).map((offset) => halfIndex * halfLength + offset),
  );

  let previousMinute = 0;
  function creditUntil(endMinute: number): void {
    if (endMinute === previousMinute) return;
    const minuteCount = creditedMinutes.filter((minute) => minute >= previousMinute && minute < endMinute).length;
    trackers.forEach((tracker) => creditMinutes(tracker, minuteCount));
    previousMinute = endMinute;
  }

  const timedEvents = timeline.events.filter((event): event is TimelineEvent => event.minute !== null);
  for (const event of sortBy(timedEvents, ['minute', 'sequence'])) {
    creditUntil(event.minute);
    applyEvent(event, trackers);
  }
  creditUntil(Infinity);
  return [...trackers.values()].map((tracker) => tracker.totals);
}
