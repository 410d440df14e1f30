import { partition, sortBy } from 'es-toolkit';
import type { AlertPermissions, AlertScheduler, Clock, ScheduledAlert } from '@/services/types';
import type { PreviewOptions } from '../options';
import { createStoredValue } from './storedValue';
import { showSystemBanner } from './systemBanner';

const POLL_INTERVAL_MS = 100;

/** Shows each alert as a banner when the clock reaches it. Pending alerts survive a reload. */
export function createPreviewAlertScheduler(namespace: string, clock: Clock, options: PreviewOptions): AlertScheduler {
  const pendingAlerts = createStoredValue<ScheduledAlert[]>(localStorage, `${namespace}:pendingAlerts`, []);
  const wasPrompted = createStoredValue(localStorage, `${namespace}:wasPrompted`, options.demo !== undefined);
  const permissions: AlertPermissions = {
    notifications: options.notifications ?? (wasPrompted.read() ? 'granted' : 'undetermined'),
    exactAlarms: options.exactAlarms === 'granted',
  };
  const tapListeners = new Set<(fixtureId: string) => void>();

  function presentAlert({ title, body, fixtureId }: ScheduledAlert): void {
    // As on a phone, the app announces a match alert itself while it is visible.
    if (permissions.notifications !== 'granted' || (fixtureId && !document.hidden)) return;
    const onPress = () => fixtureId && tapListeners.forEach((listener) => listener(fixtureId));
    showSystemBanner({ kind: 'notification', title, body, onPress });
  }

  function fireDueAlerts(): void {
    const [dueAlerts, laterAlerts] = partition(pendingAlerts.read(), (alert) => alert.fireAt <= clock.getNow());
    if (dueAlerts.length === 0) return;
    pendingAlerts.write(laterAlerts);
    sortBy(dueAlerts, ['fireAt']).forEach(presentAlert);
  }

  const listOtherAlerts = (alertId: string) => pendingAlerts.read().filter((alert) => alert.id !== alertId);

  setInterval(fireDueAlerts, POLL_INTERVAL_MS);

  return {
    getPermissions: async () => ({ ...permissions }),
    async requestNotificationPermission() {
      wasPrompted.write(true);
      if (permissions.notifications === 'undetermined') permissions.notifications = 'granted';
    },
    async requestExactAlarmPermission() {
      permissions.exactAlarms = true;
      showSystemBanner({ kind: 'system-settings', title: 'Phone settings', body: 'Alarms and reminders allowed' });
    },
    async openNotificationSettings() {
      permissions.notifications = 'granted';
      showSystemBanner({ kind: 'system-settings', title: 'Phone settings', body: 'Notifications allowed' });
    },
    async listPendingAlerts() {
      fireDueAlerts();
      return pendingAlerts.read();
    },
    scheduleAlert: async (alert) => pendingAlerts.write([...listOtherAlerts(alert.id), alert]),
    cancelAlert: async (alertId) => pendingAlerts.write(listOtherAlerts(alertId)),
    subscribeToAlertTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
