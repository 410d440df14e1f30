import { keyBy } from 'es-toolkit';
import type { LineupChange } from '@/engine/rota/changes';
import { MIN_RECOMMENDED_SHARE } from '@/engine/rota/summary';
import { getNextDueMs } from './advanceMatch';
import type { PlayerMinutes } from './computeMatchMinutes';
import { forecastFullTime, listUpcomingChanges, type UpcomingChange } from './forecast';
import { compareLineups } from './lineup';
import { getHalfEndMs, getHalfStartMs, MINUTE_MS, SECOND_MS } from './matchClock';
import { getPlayerMinutes } from './matchResult';
import type { MatchState } from './MatchState';
import { resolveLineup } from './plannedChanges';

/** How long the card keeps showing a change that has just taken effect. */
const DUE_CHANGE_MS = 90 * SECOND_MS;
/** The card moves on at least this long before the next change. */
const NEXT_CHANGE_NOTICE_MS = 30 * SECOND_MS;

export interface ShownChange {
  minute: number;
  change: LineupChange;
}

/** What the live screen shows, apart from the running time. */
export interface MatchView {
  state: MatchState;
  /** The clock reading from which this view is out of date. */
  expiresAtMs: number;
  heldChange: ShownChange | null;
  /** The latest change that took effect by itself, while it can still be held or skipped. */
  lastChange: ShownChange | null;
  /** True while the coach is presumably still making `lastChange`. */
  isChangeDue: boolean;
  nextChange: UpcomingChange | null;
  /** The clock reading of the latest substitution or the half's start, from which the countdown bar fills. */
  spellStartMs: number;
  minutesByPlayerId: Record<string, PlayerMinutes | undefined>;
  /** The forecast full-time minutes of each player who is heading for less than half of their time. */
  underHalfForecasts: PlayerMinutes[];
}

function getHeldChange(state: MatchState): ShownChange | null {
  if (!state.heldChange) return null;
  const change = compareLineups(state.setup, state.lineup, resolveLineup(state, state.heldChange.lineup));
  return change && { minute: state.heldChange.minute, change };
}

function getLastChange({ setup, automaticChanges, lineup, phase, halfIndex }: MatchState): ShownChange | null {
  const lastChange = automaticChanges.at(-1);
  const firstMinute = halfIndex * setup.halfLength + (phase === 'break' ? 0 : 1);
  if (!lastChange || lastChange.minute < firstMinute) return null;
  const change = compareLineups(setup, lastChange.previousLineup, lineup);
  return change && { minute: lastChange.minute, change };
}

/** More time cannot help a player who is injured or dismissed, so neither is listed. */
function listUnderHalfForecasts(state: MatchState): PlayerMinutes[] {
  return getPlayerMinutes(forecastFullTime(state))
    .filter(({ playerId }) => !['injured', 'dismissed'].includes(state.statuses[playerId]))
    .filter(({ minutesPlayed, possibleMinutes }) => minutesPlayed < possibleMinutes * MIN_RECOMMENDED_SHARE);
}

export function buildMatchView(state: MatchState): MatchView {
  const lastChange = getLastChange(state);
  const nextChange = listUpcomingChanges(state).at(0) ?? null;
  const dueUntilMs = Math.min(
    lastChange ? lastChange.minute * MINUTE_MS + DUE_CHANGE_MS : 0,
    (nextChange?.dueMs ?? getHalfEndMs(state)) - NEXT_CHANGE_NOTICE_MS,
  );
  const lastSubstitutionMinute = state.events.filter((event) => event.type === 'sub').at(-1)?.minute ?? 0;
  const nextMinuteMs = (Math.floor(state.clockMs / MINUTE_MS) + 1) * MINUTE_MS;
  return {
    state,
    expiresAtMs: Math.min(...[nextMinuteMs, getNextDueMs(state), dueUntilMs].filter((time) => time > state.clockMs)),
    heldChange: getHeldChange(state),
    lastChange,
    isChangeDue: lastChange !== null && (state.phase === 'break' || state.clockMs < dueUntilMs),
    nextChange,
    spellStartMs: Math.max(getHalfStartMs(state), lastSubstitutionMinute * MINUTE_MS),
    minutesByPlayerId: keyBy(getPlayerMinutes(state), (minutes) => minutes.playerId),
    underHalfForecasts: listUnderHalfForecasts(state),
  };
}
