import { sortBy } from 'es-toolkit';
import type { AlertPermissions, AlertScheduler, Clock, ScheduledAlert } from '@/services/types';

/** Records what the app schedules and cancels. An alert counts as fired once the clock reaches its `fireAt`. */
export interface FakeAlertScheduler extends AlertScheduler {
  /** Both are granted at first. */
  permissions: AlertPermissions;
  /** The coach's answer to the system's notification prompt. */
  notificationPromptAnswer: 'granted' | 'denied';
  /** Every system prompt and settings page that the app opened, in order. */
  openedPrompts: ('notifications' | 'exactAlarms' | 'notificationSettings')[];
  /** Every `scheduleAlert` argument, in call order. */
  scheduledAlerts: ScheduledAlert[];
  cancelledAlertIds: string[];
  /** Both lists are ordered by `fireAt`. */
  getPendingAlerts(): ScheduledAlert[];
  getFiredAlerts(): ScheduledAlert[];
  /** With no subscriber, the tap is kept for the next one, like a tap that launches the app. */
  tapAlert(fixtureId: string): void;
}

export function createFakeAlertScheduler(clock: Clock): FakeAlertScheduler {
  const tapListeners = new Set<(fixtureId: string) => void>();
  let launchFixtureId: string | null = null;
  let acceptedAlerts: ScheduledAlert[] = [];

  const isPending = (alert: ScheduledAlert) => alert.fireAt > clock.getNow();

  function removePendingAlert(alertId: string): void {
    acceptedAlerts = acceptedAlerts.filter((alert) => alert.id !== alertId || !isPending(alert));
  }

  const scheduler: FakeAlertScheduler = {
    permissions: { notifications: 'granted', exactAlarms: true },
    notificationPromptAnswer: 'granted',
    openedPrompts: [],
    scheduledAlerts: [],
    cancelledAlertIds: [],
    getPendingAlerts: () => acceptedAlerts.filter(isPending),
    getFiredAlerts: () => acceptedAlerts.filter((alert) => !isPending(alert)),
    tapAlert(fixtureId) {
      if (tapListeners.size === 0) launchFixtureId = fixtureId;
      for (const listener of tapListeners) listener(fixtureId);
    },

    getPermissions: async () => ({ ...scheduler.permissions }),
    async requestNotificationPermission() {
      scheduler.openedPrompts.push('notifications');
      if (scheduler.permissions.notifications === 'undetermined') {
        scheduler.permissions.notifications = scheduler.notificationPromptAnswer;
      }
    },
    async requestExactAlarmPermission() {
      scheduler.openedPrompts.push('exactAlarms');
    },
    async openNotificationSettings() {
      scheduler.openedPrompts.push('notificationSettings');
    },
    listPendingAlerts: async () => scheduler.getPendingAlerts(),
    async scheduleAlert(alert) {
      scheduler.scheduledAlerts.push(alert);
      removePendingAlert(alert.id);
      // Android drops an alert whose time has passed.
      if (isPending(alert)) acceptedAlerts = sortBy([...acceptedAlerts, alert], ['fireAt']);
    },
    async cancelAlert(alertId) {
      scheduler.cancelledAlertIds.push(alertId);
      removePendingAlert(alertId);
    },
    subscribeToAlertTaps(listener) {
      tapListeners.add(listener);
      if (launchFixtureId) listener(launchFixtureId);
      launchFixtureId = null;
      return () => void tapListeners.delete(listener);
    },
  };
  return scheduler;
}
