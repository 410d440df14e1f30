import { compact } from 'es-toolkit';
import type { LineupChange } from '@/engine/rota/changes';
import type { GetPlayerName } from '@/engine/rota/types';
import type { LiveAction, LoggedEventType } from '@/types/liveAction';
import type { UpcomingChange } from './forecast';
import { getKeeperId } from './lineup';
import { isLastHalf } from './matchClock';
import type { MatchState } from './MatchState';

interface MatchPeriod {
  setup: { halves: number };
  halfIndex: number;
}

const ORDINALS = ['1st', '2nd', '3rd', '4th'];
const PERIOD_NOUNS = ['match', 'half', 'period', 'quarter'];

export const LOGGED_EVENT_LABELS: Record<LoggedEventType, string> = {
  goal: 'Goal',
  assist: 'Assist',
  penaltyScored: 'Penalty scored',
  penaltyMissed: 'Penalty missed',
  save: 'Save',
  yellow: 'Yellow card',
  red: 'Red card',
  goalAgainst: 'Goal against',
};

/** Returns "match", "half", "period" or "quarter". */
export function getPeriodNoun({ setup }: MatchPeriod): string {
  return PERIOD_NOUNS[setup.halves - 1];
}

/** Returns the current half's name, such as "2nd half". */
export function getPeriodName(state: MatchPeriod): string {
  return state.setup.halves === 1 ? 'Match' : `${ORDINALS[state.halfIndex]} ${getPeriodNoun(state)}`;
}

/** Returns the name of the break that follows `finishedHalfCount` halves. */
function getBreakName({ setup }: MatchState, finishedHalfCount: number): string {
  return finishedHalfCount * 2 === setup.halves ? 'Half-time' : 'Break';
}

/** Returns what the end of the current half is called. */
export function getHalfEndName(state: MatchState): string {
  return isLastHalf(state) ? 'Full time' : getBreakName(state, state.halfIndex + 1);
}

export function getPhaseName(state: MatchState): string {
  if (state.phase === 'beforeKickOff') return 'Ready';
  if (state.phase === 'break') return getBreakName(state, state.halfIndex);
  return state.phase === 'paused' ? 'Paused' : getPeriodName(state);
}

export function describeNextChange(state: MatchState, { kind, minute }: UpcomingChange): string {
  if (kind === 'break') return `${getHalfEndName(state)} change`;
  return `${kind === 'sinBinReturn' ? 'Back from sin bin' : 'Next change'} · ${minute}′`;
}

/** Returns "On: Dev, Hana. Off: Ben, Finn.", followed by any change of keeper or position. */
export function describeChange({ substitutions, moves, keeperChange }: LineupChange, getName: GetPlayerName): string {
  const onNames = compact(substitutions.map((substitution) => substitution.onPlayerId)).map(getName);
  const offNames = compact(substitutions.map((substitution) => substitution.offPlayerId)).map(getName);
  const outfieldMoves = moves.filter((move) => move.toPosition !== 'GK');
  return compact([
    onNames.length > 0 && `On: ${onNames.join(', ')}.`,
    offNames.length > 0 && `Off: ${offNames.join(', ')}.`,
    keeperChange && `In goal: ${getName(keeperChange.toPlayerId)}.`,
    ...outfieldMoves.map((move) => `${getName(move.playerId)} to ${move.toPosition}.`),
  ]).join(' ');
}

export function describeLoggedEvent(type: LoggedEventType, playerName: string | null): string {
  return playerName ? `${LOGGED_EVENT_LABELS[type]}: ${playerName}` : LOGGED_EVENT_LABELS[type];
}

export function describeAction(action: LiveAction, getName: GetPlayerName): string {
  switch (action.type) {
    case 'kickOff':
      return 'Kick-off';
    case 'pause':
      return 'Clock paused';
    case 'resume':
    case 'startHalf':
      return 'Clock started';
    case 'endHalf':
      return 'Clock stopped for the break';
    case 'correctClock':
      return 'Clock corrected';
    case 'logEvent':
      return describeLoggedEvent(action.eventType, action.playerId && getName(action.playerId));
    case 'removeEvent':
      return 'Event removed';
    case 'holdChange':
      return `${action.changeMinute}′ change on hold`;
    case 'skipChange':
      return `${action.changeMinute}′ change skipped`;
    case 'makeChange':
      return 'Change made';
    case 'movePlayer':
      return `${getName(action.playerId)} swapped`;
    case 'injury':
      return action.replacementId
        ? `${getName(action.replacementId)} on for ${getName(action.playerId)}`
        : `${getName(action.playerId)} is out`;
    case 'injuryReturn':
    case 'sinBinReturn':
      return `${getName(action.playerId)} is back`;
    case 'lateArrival':
      return `${getName(action.playerId)} has arrived`;
    case 'markAbsent':
      return `${getName(action.playerId)} isn’t here`;
    case 'sinBin':
      return `Sin bin: ${getName(action.playerId)}`;
    case 'powerPlayStart':
      return `Power play: ${getName(action.playerId)} on`;
    case 'powerPlayEnd':
      return 'Power play over';
    case 'replan':
      return 'Rest of the match re-planned';
  }
}

/** Returns the confirmation of `action`, which has led to `state`. */
export function describeOutcome(state: MatchState, action: LiveAction, getName: GetPlayerName): string {
  const bookedId = action.type === 'logEvent' && action.eventType === 'yellow' ? action.playerId : null;
  if (bookedId && state.statuses[bookedId] === 'dismissed') return `Second yellow: ${getName(bookedId)} is sent off`;
  if (action.type === 'movePlayer' && action.playerId === getKeeperId(state))
    return `${getName(action.playerId)} is in goal`;
  return describeAction(action, getName);
}
