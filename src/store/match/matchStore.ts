import type { SqlConnection } from '@/database/SqlConnection';
import { getClockMs, SECOND_MS } from '@/engine/match/matchClock';
import { buildMatchView, type MatchView } from '@/engine/match/matchView';
import { getStateAt } from '@/engine/match/replayMatch';
import type { LiveAction } from '@/types/liveAction';
import { createTaskQueue } from '@/utils/createTaskQueue';
import type { StoreDefinition } from '../core/StoreContext';
import { tournamentStore } from '../tournament/tournamentStore';
import { loadLiveMatch, type LoadedMatch } from './loadMatch';
import { appendAction, deleteLiveLog, replanMatch, shiftTimestamps, startMatch, truncateMatch } from './writeMatch';

/** A smaller step back is an ordinary time synchronisation. */
const CLOCK_STEP_TOLERANCE_MS = 2 * SECOND_MS;

export type ShownMatch = LoadedMatch & MatchView;

export interface LiveMatchState {
  /** Replaced after an action and when its view expires, but not every second. */
  match: ShownMatch | null;
  /** The clock reading, in whole seconds. Only what shows time subscribes to it. */
  clockMs: number;
  /** Reads the live match, unless nothing has been written since it was last read. */
  loadMatch(): Promise<void>;
  /** Brings `match` and `clockMs` up to the device time. It writes only if the device clock has moved back. */
  updateClock(): Promise<void>;
  kickOff(fixtureId: string): Promise<void>;
  /** Resolves to the match with the new log entry; to null for a repeated tap, and at full time, which writes the record. */
  performAction(action: LiveAction): Promise<ShownMatch | null>;
  replan(): Promise<ShownMatch | null>;
  /** Does nothing unless the entry with `sequence` is the latest, so a double tap undoes one action. */
  undoAction(sequence: number): Promise<void>;
  /** Returns the fixture to its state before kick-off. */
  discardMatch(): Promise<void>;
  /** Does the same for a live fixture whose log cannot be replayed. */
  discardUnreadableMatch(fixtureId: string): Promise<void>;
}

type MatchWrite = (connection: SqlConnection, match: LoadedMatch, now: number) => Promise<LoadedMatch | null>;

export function showMatch(match: LoadedMatch, now: number): ShownMatch {
  return { ...match, ...buildMatchView(getStateAt(match.loggedState, now)) };
}

function floorToSecond(durationMs: number): number {
  return Math.floor(durationMs / SECOND_MS) * SECOND_MS;
}

/** Returns how far the device clock has moved back since it was last seen or stored; 0 if it has not. */
function measureClockStep(match: LoadedMatch, lastSeenTime: number, now: number): number {
  const stepMs = Math.max(lastSeenTime, match.log.at(-1)?.occurredAt ?? 0) - now;
  return stepMs > CLOCK_STEP_TOLERANCE_MS ? stepMs : 0;
}

export const matchStore: StoreDefinition<LiveMatchState> = (store, { database, services, revisionStore, getStore }) => {
  const enqueueTask = createTaskQueue();
  let loadedRevision = -1;
  let lastSeenTime = -Infinity;

  function publishMatch(loadedMatch: LoadedMatch | null): void {
    const match = loadedMatch && showMatch(loadedMatch, services.clock.getNow());
    store.setState({ match, clockMs: floorToSecond(match?.state.clockMs ?? 0) });
  }

  function readMatch(connection: SqlConnection): Promise<LoadedMatch | null> {
    const isCurrent = loadedRevision === revisionStore.getState().revision;
    return isCurrent ? Promise.resolve(store.getState().match) : loadLiveMatch(connection);
  }

  async function commitMatch(task: (connection: SqlConnection) => Promise<LoadedMatch | null>): Promise<void> {
    const [match, revision] = await database.write(
      async (connection) => [await task(connection), revisionStore.getState().revision + 1] as const,
    );
    loadedRevision = revision;
    publishMatch(match);
  }

  /** Runs `write` on the live match, and resolves to the match if its log has grown. */
  function changeMatch(write: MatchWrite): Promise<ShownMatch | null> {
    return enqueueTask(async () => {
      const now = services.clock.getNow();
      const previousTime = lastSeenTime;
      let entryCount = 0;
      await commitMatch(async (connection) => {
        const match = await readMatch(connection);
        if (!match) return null;
        entryCount = match.log.length;
        const stepMs = measureClockStep(match, previousTime, now);
        return write(connection, stepMs > 0 ? await shiftTimestamps(connection, match, -stepMs) : match, now);
      });
      lastSeenTime = now;
      const { match } = store.getState();
      return match && match.log.length > entryCount ? match : null;
    });
  }

  return {
    match: null,
    clockMs: 0,

    loadMatch: () =>
      enqueueTask(async () => {
        const { revision } = revisionStore.getState();
        if (revision === loadedRevision) return;
        publishMatch(await database.read(loadLiveMatch));
        loadedRevision = revision;
      }),

    async updateClock() {
      const { match, clockMs: shownClockMs } = store.getState();
      const now = services.clock.getNow();
      if (match && measureClockStep(match, lastSeenTime, now) > 0) {
        await changeMatch(async (_connection, shiftedMatch) => shiftedMatch);
        return;
      }
      lastSeenTime = now;
      if (!match) return;
      const clockMs = getClockMs(match.state, now);
      if (clockMs >= match.expiresAtMs) publishMatch(match);
      else if (floorToSecond(clockMs) !== shownClockMs) store.setState({ clockMs: floorToSecond(clockMs) });
    },

    kickOff: (fixtureId) =>
      enqueueTask(() => {
        lastSeenTime = services.clock.getNow();
        return commitMatch((connection) => startMatch(connection, fixtureId, lastSeenTime));
      }),

    async performAction(action) {
      const fixture = store.getState().match?.fixture;
      const changedMatch = await changeMatch((connection, match, now) =>
        appendAction(connection, match, { action, now }),
      );
      const isFullTime = store.getState().match === null;
      if (fixture && isFullTime) void getStore(tournamentStore).getState().rebalanceDay(fixture);
      return changedMatch;
    },

    replan: () => changeMatch(replanMatch),

    async undoAction(sequence) {
      await changeMatch(async (connection, match) =>
        sequence === match.log.length - 1 ? truncateMatch(connection, match, sequence) : match,
      );
    },

    async discardMatch() {
      await changeMatch((connection, match) => truncateMatch(connection, match, 0));
    },

    discardUnreadableMatch: (fixtureId) =>
      enqueueTask(() => commitMatch((connection) => deleteLiveLog(connection, fixtureId))),
  };
};
