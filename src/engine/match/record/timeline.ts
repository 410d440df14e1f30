import type { MatchEvent } from '@/types/record';
import { formatScore } from '@/utils/labels';
import { getScore } from '../liveEvents';
import { sortEvents } from './editEvents';
import { isGoal } from './eventRules';

export interface TimelineEntry {
  event: MatchEvent;
  /** The score after a goal, "2–1". Null for any other event, and for every goal if one has an unknown minute. */
  scoreText: string | null;
}

/** Returns the events in order of play. An assist has no entry of its own, because it is shown with its goal. */
export function listTimelineEntries(events: readonly MatchEvent[]): TimelineEntry[] {
  const listedEvents = sortEvents(events).filter((event) => event.linkedEventId === null);
  const isGoalOrderKnown = events.filter(isGoal).every((goal) => goal.minute !== null);
  return listedEvents.map((event, index) => {
    if (!isGoal(event) || !isGoalOrderKnown) return { event, scoreText: null };
    return { event, scoreText: formatScore(getScore({ events: listedEvents.slice(0, index + 1) })) };
  });
}
