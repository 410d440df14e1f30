import { clamp } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import type { MatchEvent, PlayerMatch } from '@/types/record';
import { computeMatchMinutes, type PlayerMinutes } from '../computeMatchMinutes';
import type { MatchRecord } from './MatchRecord';

/** Time in goal comes first, so that it is the last to be cut when the positions exceed the minutes played. */
const POSITION_FIELDS = ['keeperMinutes', 'defenceMinutes', 'midfieldMinutes', 'forwardMinutes'] as const;
const MINUTE_FIELDS = ['possibleMinutes', 'minutesPlayed', ...POSITION_FIELDS] as const;

/** Returns the minutes that follow from the starters and events alone, in the order of `playerMatches`. */
export function getTimelineMinutes({ fixture, events, playerMatches }: MatchRecord): PlayerMinutes[] {
  return computeMatchMinutes({
    playerIds: playerMatches.map((row) => row.playerId),
    starters: playerMatches
      .filter((row) => row.started)
      .map(({ playerId, startPosition }) => ({ playerId, position: startPosition })),
    events,
    halfLength: fixture.halfLength,
    playedHalfMinutes: fixture.playedHalfMinutes ?? [],
  });
}

/** Restores 0 <= position minutes <= `minutesPlayed` <= `possibleMinutes` <= `matchMinutes`. */
export function clampMinutes(row: PlayerMatch, matchMinutes: number): PlayerMatch {
  const possibleMinutes = clamp(row.possibleMinutes, 0, matchMinutes);
  const clampedRow = { ...row, possibleMinutes, minutesPlayed: clamp(row.minutesPlayed, 0, possibleMinutes) };
  let remainingMinutes = clampedRow.minutesPlayed;
  for (const field of POSITION_FIELDS) {
    clampedRow[field] = clamp(row[field], 0, remainingMinutes);
    remainingMinutes -= clampedRow[field];
  }
  return clampedRow;
}

function hasSubstitution(events: readonly MatchEvent[], playerId: string): boolean {
  return events.some((event) => event.type === 'sub' && [event.playerId, event.replacedPlayerId].includes(playerId));
}

/** A manual result may give only a player's total, with none of the changes that led to it. */
function isTotalOnly({ fixture, events }: MatchRecord, row: PlayerMatch, timeline: PlayerMinutes): boolean {
  const isExplained = hasSubstitution(events, row.playerId) || timeline.minutesPlayed === row.minutesPlayed;
  return fixture.status === 'manual' && !isExplained;
}

function addDifference(row: PlayerMatch, before: PlayerMinutes, after: PlayerMinutes): PlayerMatch {
  const movedRow = { ...row };
  for (const field of MINUTE_FIELDS) movedRow[field] += after[field] - before[field];
  return movedRow;
}

/**
 * Moves each player's minutes by the difference between the timelines of `before` and `after`, which list the same
 * players. Applying the difference, not the new total, keeps any correction that the coach has typed.
 *
 * A player with only a total keeps it, within their possible minutes, until a change names them. From then on their
 * minutes are the timeline's.
 */
export function applyTimelineChange(before: MatchRecord, after: MatchRecord): MatchRecord {
  const minutesBefore = getTimelineMinutes(before);
  const minutesAfter = getTimelineMinutes(after);

  function moveMinutes(row: PlayerMatch, index: number): PlayerMatch {
    const movedRow = addDifference(row, minutesBefore[index], minutesAfter[index]);
    if (!isTotalOnly(before, row, minutesBefore[index])) return movedRow;
    if (!hasSubstitution(after.events, row.playerId)) return { ...row, possibleMinutes: movedRow.possibleMinutes };
    return { ...movedRow, minutesPlayed: minutesAfter[index].minutesPlayed };
  }

  const matchMinutes = getMatchMinutes(after.fixture);
  const playerMatches = after.playerMatches.map((row, index) => clampMinutes(moveMinutes(row, index), matchMinutes));
  return { ...after, playerMatches };
}
