import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import type { MatchEvent, PlayerMatch } from '@/types/record';
import { getScore } from '../liveEvents';
import { deletePlayerEvents, sortEvents } from './editEvents';
import { isPitchEntry } from './eventRules';
import { createPlayerMatch, findLateArrival, getPlayerMatch, type MatchRecord } from './MatchRecord';
import type { PlayerMinutesEdit } from './minutesInput';
import { applyTimelineChange, clampMinutes } from './recordMinutes';

export type PlayerStart = Pick<PlayerMatch, 'started' | 'startPosition'>;
export type PlayerReview = Pick<PlayerMatch, 'playerId' | 'rating' | 'note' | 'potm'>;

const NO_START: PlayerStart = { started: false, startPosition: null };

function replacePlayerMatch(record: MatchRecord, nextRow: PlayerMatch): MatchRecord {
  return {
    ...record,
    playerMatches: record.playerMatches.map((row) => (row.playerId === nextRow.playerId ? nextRow : row)),
  };
}

/** A late arrival rules out a start. In a manual result, going off without having come on implies one. */
function inferStart({ fixture }: MatchRecord, row: PlayerMatch, events: readonly MatchEvent[]): PlayerMatch {
  const { playerId } = row;
  if (findLateArrival(events, playerId)) return { ...row, ...NO_START };
  const firstChange = sortEvents(events).find(
    (event) => event.replacedPlayerId === playerId || (event.playerId === playerId && isPitchEntry(event)),
  );
  return fixture.status === 'manual' && firstChange?.replacedPlayerId === playerId ? { ...row, started: true } : row;
}

/** Replaces the events, and moves the score, the starts and the minutes with them. */
export function setEvents(record: MatchRecord, events: readonly MatchEvent[]): MatchRecord {
  return applyTimelineChange(record, {
    fixture: { ...record.fixture, ...getScore({ events }) },
    events,
    playerMatches: record.playerMatches.map((row) => inferStart(record, row, events)),
  });
}

/** Changes whether and where a player started, and moves their minutes with it. A starter loses any late arrival. */
export function setPlayerStart(record: MatchRecord, playerId: string, start: PlayerStart): MatchRecord {
  const { started, startPosition } = start.started ? start : NO_START;
  const lateArrival = started ? findLateArrival(record.events, playerId) : undefined;
  return applyTimelineChange(record, {
    ...replacePlayerMatch(record, { ...getPlayerMatch(record, playerId), started, startPosition }),
    events: record.events.filter((event) => event !== lateArrival),
  });
}

/** Stores the figures that the coach typed. A player who is not yet in the record joins it. */
export function setPlayerMinutes(record: MatchRecord, playerId: string, edit: PlayerMinutesEdit): MatchRecord {
  const { minutesPlayed, keeperMinutes, possibleMinutes } = edit;
  const nextRecord = setPlayerStart(includePlayer(record, playerId), playerId, edit);
  const row = { ...getPlayerMatch(nextRecord, playerId), minutesPlayed, keeperMinutes, possibleMinutes };
  return replacePlayerMatch(nextRecord, clampMinutes(row, getMatchMinutes(record.fixture)));
}

/** Changes how long each half lasted, and moves the minutes with it. */
export function setPlayedHalfMinutes(record: MatchRecord, playedHalfMinutes: readonly number[]): MatchRecord {
  return applyTimelineChange(record, {
    ...record,
    fixture: { ...record.fixture, playedHalfMinutes: [...playedHalfMinutes] },
  });
}

export function includePlayer(record: MatchRecord, playerId: string): MatchRecord {
  if (record.playerMatches.some((row) => row.playerId === playerId)) return record;
  return { ...record, playerMatches: [...record.playerMatches, createPlayerMatch(record.fixture, playerId)] };
}

/** Removes a player who was not at the match. The score stays as it is. */
export function excludePlayer(record: MatchRecord, playerId: string): MatchRecord {
  const nextRecord = setEvents(record, deletePlayerEvents(record.events, playerId));
  return { ...nextRecord, playerMatches: nextRecord.playerMatches.filter((row) => row.playerId !== playerId) };
}

export function setReviews(record: MatchRecord, reviews: readonly PlayerReview[]): MatchRecord {
  const playerMatches = record.playerMatches.map((row) => ({
    ...row,
    ...reviews.find((review) => review.playerId === row.playerId),
  }));
  return { ...record, playerMatches };
}

/** Returns the match to its state before kick-off. */
export function clearRecord({ fixture }: MatchRecord, hasRota: boolean): MatchRecord {
  const status = hasRota ? 'planned' : 'scheduled';
  return {
    fixture: { ...fixture, status, ourScore: null, theirScore: null, playedHalfMinutes: null },
    events: [],
    playerMatches: [],
  };
}
