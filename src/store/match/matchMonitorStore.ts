import { noop, partition } from 'es-toolkit';
import { AppState, type AppStateStatus } from 'react-native';
import type { MatchAlert } from '@/engine/match/listMatchAlerts';
import type { StoreDefinition } from '../core/StoreContext';
import { preferencesStore } from '../preferencesStore';
import { alertStore } from './alertStore';
import { matchStore } from './matchStore';

const TICK_INTERVAL_MS = 200;

export interface MatchMonitorState {
  /** The latest alert that fell due while the app was in the foreground. */
  announcement: (MatchAlert & { fixtureId: string }) | null;
  /**
   * Keeps the live match, its clock and the pending alerts in step with the database, the preferences and the device
   * time. Called once, from the app root. Returns the function that stops it.
   */
  startMonitor(): () => void;
}

/** The scheduler hides a notification only while the app is active, so `inactive` counts as the background. */
function isBackgroundStatus(status: typeof AppState.currentState): boolean {
  return status === 'background' || status === 'inactive';
}

export const matchMonitorStore: StoreDefinition<MatchMonitorState> = (store, { services, revisionStore, getStore }) => {
  const getMatchState = getStore(matchStore).getState;
  const getAlertState = getStore(alertStore).getState;
  let isInBackground = false;
  let dueAlerts: MatchAlert[] = [];
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  /** In the background the system's notification is the one alert. */
  function announceDueAlerts(): void {
    const [firedAlerts, laterAlerts] = partition(dueAlerts, (alert) => alert.fireAt <= services.clock.getNow());
    dueAlerts = laterAlerts;
    const alert = firedAlerts.at(-1);
    const { match } = getMatchState();
    if (!alert || !match || isInBackground) return;
    if (getStore(preferencesStore).getState().preferences.alertVibration) services.haptics.play('alert');
    store.setState({ announcement: { ...alert, fixtureId: match.fixture.id } });
  }

  // The live screen shows a failed load itself, and the next tick repeats a failed clock update.
  function updateClock(): void {
    getMatchState().updateClock().catch(noop);
  }

  function loadMatch(): Promise<void> {
    return getMatchState().loadMatch().then(updateClock, noop);
  }

  function syncWithMatch(): void {
    announceDueAlerts();
    dueAlerts = getAlertState().listDueAlerts();
    void getAlertState().reconcileAlerts();
    clearInterval(tickTimer);
    if (getMatchState().match && !isInBackground) tickTimer = setInterval(updateClock, TICK_INTERVAL_MS);
  }

  function handleAppState(status: AppStateStatus): void {
    announceDueAlerts();
    isInBackground = isBackgroundStatus(status);
    updateClock();
    syncWithMatch();
  }

  return {
    announcement: null,

    startMonitor() {
      let isStopped = false;
      isInBackground = isBackgroundStatus(AppState.currentState);
      const appStateSubscription = AppState.addEventListener('change', handleAppState);
      const unsubscribeFunctions = [
        revisionStore.subscribe(loadMatch),
        getStore(preferencesStore).subscribe(syncWithMatch),
        getStore(matchStore).subscribe((state, previous) => state.match !== previous.match && syncWithMatch()),
      ];
      // With no live match nothing is published, yet alerts may be left over from a match that is gone.
      void loadMatch().then(() => isStopped || syncWithMatch());

      return () => {
        isStopped = true;
        clearInterval(tickTimer);
        appStateSubscription.remove();
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
};
