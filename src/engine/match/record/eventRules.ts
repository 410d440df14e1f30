import type { MatchEvent, MatchEventType } from '@/types/record';

export type EventField = 'minute' | 'playerId' | 'replacedPlayerId' | 'position' | 'assistPlayerId' | 'linkedEventId';

/** A field that a type does not list does not apply to it. */
type EventRule = Partial<Record<EventField, 'required' | 'optional'>>;

const PLAYER_EVENT_RULE: EventRule = { minute: 'optional', playerId: 'required' };
const DEPARTURE_RULE: EventRule = { minute: 'required', playerId: 'required' };
const RETURN_RULE: EventRule = { ...DEPARTURE_RULE, position: 'optional' };

/** The fields of each type of event. One that exists to move minutes needs its minute; any other may lack it. */
export const EVENT_RULES: Record<MatchEventType, EventRule> = {
  goal: { minute: 'optional', playerId: 'optional', assistPlayerId: 'optional' },
  assist: { playerId: 'required', linkedEventId: 'required' },
  penaltyScored: { minute: 'optional', playerId: 'optional' },
  penaltyMissed: { minute: 'optional', playerId: 'optional' },
  save: { minute: 'optional', playerId: 'optional' },
  yellow: PLAYER_EVENT_RULE,
  red: PLAYER_EVENT_RULE,
  goalAgainst: { minute: 'optional' },
  sub: { minute: 'required', playerId: 'optional', replacedPlayerId: 'optional', position: 'optional' },
  positionChange: { ...DEPARTURE_RULE, position: 'required' },
  injury: DEPARTURE_RULE,
  injuryReturn: RETURN_RULE,
  lateArrival: RETURN_RULE,
  sinBin: DEPARTURE_RULE,
  sinBinReturn: RETURN_RULE,
  powerPlayStart: { ...DEPARTURE_RULE, position: 'required' },
  powerPlayEnd: { minute: 'required', playerId: 'optional' },
};

/** The routine changes of a rota, which outnumber every other event. */
export function isLineupChange(type: MatchEventType): boolean {
  return type === 'sub' || type === 'positionChange';
}

/** Whether the event's `playerId` is on the pitch after it. */
export function isPitchEntry({ type, position }: Pick<MatchEvent, 'type' | 'position'>): boolean {
  return type === 'sub' || position !== null;
}

export function isOurGoal({ type }: Pick<MatchEvent, 'type'>): boolean {
  return type === 'goal' || type === 'penaltyScored';
}

export function isGoal(event: Pick<MatchEvent, 'type'>): boolean {
  return isOurGoal(event) || event.type === 'goalAgainst';
}
