import { isEqual } from 'es-toolkit';
import { listMatchAlerts, type MatchAlert } from '@/engine/match/listMatchAlerts';
import { SECOND_MS } from '@/engine/match/matchClock';
import { getStateAt } from '@/engine/match/replayMatch';
import type { AlertPermissions, ScheduledAlert } from '@/services/types';
import { createTaskQueue } from '@/utils/createTaskQueue';
import type { StoreDefinition } from '../core/StoreContext';
import { preferencesStore } from '../preferencesStore';
import { matchStore } from './matchStore';

export const TEST_ALERT_DELAY_SECONDS = 5;

/** An alert that fell due this recently is left for the system to deliver. */
const DELIVERY_GRACE_MS = 3 * SECOND_MS;

export interface AlertState {
  /** Null until first read. */
  permissions: AlertPermissions | null;
  hasSchedulingFailed: boolean;
  /** Lists the live match's alerts that are still due at the device time. */
  listDueAlerts(): MatchAlert[];
  /** Makes the pending match notifications equal `listDueAlerts`. A failure sets `hasSchedulingFailed`. */
  reconcileAlerts(): Promise<void>;
  /** Shows the system prompt if it has never been answered. */
  requestNotifications(): Promise<void>;
  /** Opens the prompt or setting of each permission that is missing. */
  fixPermissions(): Promise<void>;
  /** Resolves to false if notifications are not allowed. */
  sendTestAlert(): Promise<boolean>;
}

export const alertStore: StoreDefinition<AlertState> = (store, { services, getStore }) => {
  const { alerts, clock } = services;
  const enqueueTask = createTaskQueue();
  let scheduledPermissions: AlertPermissions | null = null;

  function getDelivery(): Pick<ScheduledAlert, 'hasSound' | 'hasVibration'> {
    const { alertSound, alertVibration } = getStore(preferencesStore).getState().preferences;
    return { hasSound: alertSound, hasVibration: alertVibration };
  }

  function listExpectedAlerts(): ScheduledAlert[] {
    const fixtureId = getStore(matchStore).getState().match?.fixture.id ?? null;
    return store
      .getState()
      .listDueAlerts()
      .map(({ dueMs, fireAt, title, body }) => ({
        id: `match-${fixtureId}-${dueMs}`,
        fixtureId,
        fireAt,
        title,
        body,
        ...getDelivery(),
      }));
  }

  async function readPermissions(): Promise<AlertPermissions> {
    const permissions = await alerts.getPermissions();
    if (!isEqual(permissions, store.getState().permissions)) store.setState({ permissions });
    return permissions;
  }

  async function applyExpectedAlerts(): Promise<void> {
    const permissions = await readPermissions();
    const pendingAlerts = (await alerts.listPendingAlerts()).filter((alert) => alert.fixtureId !== null);
    const expectedAlerts = permissions.notifications === 'granted' ? listExpectedAlerts() : [];
    for (const { id, fireAt } of pendingAlerts) {
      const isBeingDelivered = fireAt <= clock.getNow() && fireAt > clock.getNow() - DELIVERY_GRACE_MS;
      if (!isBeingDelivered && !expectedAlerts.some((alert) => alert.id === id)) await alerts.cancelAlert(id);
    }
    // Android drops alarms on a force stop, and keeps them inexact when exact alarms are allowed later, yet lists both.
    const reusableAlerts = isEqual(permissions, scheduledPermissions) ? pendingAlerts : [];
    for (const alert of expectedAlerts) {
      if (!reusableAlerts.some((pendingAlert) => isEqual(pendingAlert, alert))) await alerts.scheduleAlert(alert);
    }
    scheduledPermissions = permissions;
  }

  return {
    permissions: null,
    hasSchedulingFailed: false,

    listDueAlerts() {
      const { match } = getStore(matchStore).getState();
      if (!match) return [];
      const hasGetReadyAlert = getStore(preferencesStore).getState().preferences.getReadyAlert;
      return listMatchAlerts(getStateAt(match.state, clock.getNow()), { getName: match.getName, hasGetReadyAlert });
    },

    reconcileAlerts: () =>
      enqueueTask(applyExpectedAlerts).then(
        () => store.setState({ hasSchedulingFailed: false }),
        () => store.setState({ hasSchedulingFailed: true }),
      ),

    async requestNotifications() {
      if ((await readPermissions()).notifications !== 'undetermined') return;
      await alerts.requestNotificationPermission();
      await store.getState().reconcileAlerts();
    },

    async fixPermissions() {
      const { notifications, exactAlarms } = await readPermissions();
      if (notifications === 'undetermined') await alerts.requestNotificationPermission();
      if (notifications === 'denied') await alerts.openNotificationSettings();
      else if (!exactAlarms) await alerts.requestExactAlarmPermission();
      await store.getState().reconcileAlerts();
    },

    async sendTestAlert() {
      await store.getState().requestNotifications();
      if (store.getState().permissions?.notifications !== 'granted') return false;
      await alerts.scheduleAlert({
        id: 'test',
        fireAt: clock.getNow() + TEST_ALERT_DELAY_SECONDS * SECOND_MS,
        title: 'Test alert',
        body: 'This is how Evenside tells you it’s time for a change.',
        fixtureId: null,
        ...getDelivery(),
      });
      return true;
    },
  };
};
