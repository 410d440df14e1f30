import { keyBy } from 'es-toolkit';
import { selectFixture } from '@/database/queries/fixtures';
import { selectMatchEvents } from '@/database/queries/matchEvents';
import { selectPlayerMatches } from '@/database/queries/playerMatches';
import { listBenchIds, listPitchIds } from '@/engine/match/lineup';
import { formatDuration } from '@/engine/match/matchClock';
import { alertStore } from '@/store/match/alertStore';
import { matchMonitorStore } from '@/store/match/matchMonitorStore';
import { matchStore } from '@/store/match/matchStore';
import type { LiveAction, LoggedEventType } from '@/types/liveAction';
import { buildSquad, FIXTURE_ID, openTestStores, type SeedData } from '../../builders';
import { buildPlannedMatch } from '../../builders/plannedMatch';

export const [AMARA, BEN, CHLOE, DEV, ESME, FINN, HANA, ISAAC, JUDE, KAI, LEO] = buildSquad(11).map(({ id }) => id);

let stopMonitor: (() => void) | undefined;
afterEach(() => stopMonitor?.());

export type MatchDriver = Awaited<ReturnType<typeof openMatch>>;

/** Runs the real stores and their monitor on a planned match that has not started. */
export async function openMatch(seed: SeedData = buildPlannedMatch()) {
  let stores = await openTestStores(seed);
  const { services } = stores;
  const getStoreState = () => stores.getState(matchStore);

  /** Waits for what the monitor does after a write or a tick. */
  async function waitForMonitor(): Promise<void> {
    await getStoreState().loadMatch();
    await getStoreState().updateClock();
    await new Promise(setImmediate);
  }

  async function launchMonitor(): Promise<void> {
    stopMonitor?.();
    stopMonitor = stores.getState(matchMonitorStore).startMonitor();
    await waitForMonitor();
  }

  function getMatch() {
    const { match } = getStoreState();
    if (!match) throw new Error('Expected a live match in matchStore');
    return match;
  }

  async function runTask(task: () => unknown): Promise<void> {
    await task();
    await waitForMonitor();
  }

  const performAction = (action: LiveAction) => runTask(() => getStoreState().performAction(action));

  await launchMonitor();
  return {
    services,
    getStores: () => stores,
    getStoreState,
    getAlertState: () => stores.getState(alertStore),
    getMatch,
    runTask,
    performAction,
    kickOff: () => runTask(() => getStoreState().kickOff(FIXTURE_ID)),
    replan: () => runTask(() => getStoreState().replan()),
    undoAction: () => runTask(() => getStoreState().undoAction(getMatch().log.length - 1)),
    advanceClock: (minuteCount: number, secondCount = 0) =>
      runTask(() => services.clock.advanceSeconds(minuteCount * 60 + secondCount)),
    logEvent: (eventType: LoggedEventType, playerId: string | null = null) =>
      performAction({ type: 'logEvent', eventType, playerId }),
    endHalf: (overrides: { isFullyCredited?: boolean; isMatchOver?: boolean } = {}) =>
      performAction({
        type: 'endHalf',
        halfIndex: getMatch().state.halfIndex,
        isFullyCredited: true,
        isMatchOver: false,
        ...overrides,
      }),
    startHalf: () => performAction({ type: 'startHalf', halfIndex: getMatch().state.halfIndex }),
    /** Kills the app, leaves it closed for `closedMinutes` and launches it again. */
    async restartApp(closedMinutes = 0) {
      stopMonitor?.();
      services.clock.advanceMinutes(closedMinutes);
      stores = await stores.restartStores();
      await launchMonitor();
    },
    getClockText: () => formatDuration(getStoreState().clockMs),
    getPitchIds: () => listPitchIds(getMatch().state),
    getBenchIds: () => listBenchIds(getMatch().state),
    getMinutes: (playerId: string) => getMatch().minutesByPlayerId[playerId]?.minutesPlayed,
    getPendingTitles: () => services.alerts.getPendingAlerts().map((alert) => alert.title),
    loadRecord: () =>
      stores.database.read(async (connection) => ({
        fixture: await selectFixture(connection, FIXTURE_ID),
        events: await selectMatchEvents(connection, FIXTURE_ID),
        players: keyBy(await selectPlayerMatches(connection, FIXTURE_ID), (row) => row.playerId),
      })),
  };
}

export async function startMatch(seed?: SeedData): Promise<MatchDriver> {
  const driver = await openMatch(seed);
  await driver.kickOff();
  return driver;
}

/** Runs the clock of every remaining half to its end and finishes the match. */
export async function playToFullTime(driver: MatchDriver): Promise<void> {
  while (driver.getStoreState().match) {
    const { phase, setup } = driver.getMatch().state;
    await driver.advanceClock(0, 1);
    if (phase === 'break') await driver.startHalf();
    if (phase === 'paused') await driver.performAction({ type: 'resume' });
    await driver.advanceClock(setup.halfLength);
    await driver.endHalf();
  }
}
