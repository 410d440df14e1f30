import { compact } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import type { AlertPermissions, AlertScheduler, Clock, ScheduledAlert } from '../types';
import { buildChannel, buildContent, getChannelIdentity, readAlert } from './alertContent';

/** iOS truncates a trigger to whole seconds and rejects one that is not in the future; Android drops it. */
const MIN_LEAD_TIME_MS = 500;

async function getPermissions(): Promise<AlertPermissions> {
  const [notifications, exactAlarms] = await Promise.all([
    Notifications.getPermissionsAsync(),
    Notifications.getExactAlarmPermissionsAsync(),
  ]);
  return { notifications: getNotificationStatus(notifications), exactAlarms: exactAlarms.granted };
}

/**
 * Android's `status` is "denied" before the first prompt, so `canAskAgain` decides whether to ask. Its `granted` stays
 * true when notifications are switched off for the app, which no prompt can change.
 */
function getNotificationStatus({ status, granted, canAskAgain }: Notifications.NotificationPermissionsStatus) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function ensureChannel(style: Pick<ScheduledAlert, 'hasSound' | 'hasVibration'>): Promise<string> {
  const channelId = getChannelIdentity(style).id;
  if (Platform.OS === 'android') await Notifications.setNotificationChannelAsync(channelId, buildChannel(style));
  return channelId;
}

async function scheduleAlert(alert: ScheduledAlert, clock: Clock): Promise<void> {
  const channelId = await ensureChannel(alert);
  // Rounding up keeps an alert from arriving before the change that it announces.
  const date = Math.ceil(Math.max(alert.fireAt, clock.getNow() + MIN_LEAD_TIME_MS) / 1000) * 1000;
  await Notifications.scheduleNotificationAsync({
    identifier: alert.id,
    content: buildContent(alert),
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId, delivery: 'alarmClock' },
  });
}

function subscribeToAlertTaps(listener: (fixtureId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Clearing keeps a later subscriber from handling the same tap.
    Notifications.clearLastNotificationResponse();
    const fixtureId = readAlert(response.notification.request)?.fixtureId;
    if (fixtureId) listener(fixtureId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** While the app is active it shows a match alert and vibrates by itself, so the notification adds only its sound. */
async function getForegroundBehaviour({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const alert = readAlert(request);
  if (alert?.fixtureId && AppState.currentState === 'active') {
    // With no banner, Android plays the default sound for a silent channel, so `hasSound` has to be checked here.
    return { shouldShowBanner: false, shouldShowList: false, shouldPlaySound: alert.hasSound, shouldSetBadge: false };
  }
  // On Android `shouldPlaySound: false` also removes the vibration; the alert's own channel keeps it quiet.
  return { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };
}

/** Also installs the handler that decides how a notification is presented in the foreground. */
export function createAlertScheduler(clock: Clock): AlertScheduler {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehaviour });

  return {
    getPermissions,
    async requestNotificationPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await ensureChannel({ hasSound: true, hasVibration: true });
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    openNotificationSettings: () => Linking.openSettings(),
    listPendingAlerts: async () => compact((await Notifications.getAllScheduledNotificationsAsync()).map(readAlert)),
    scheduleAlert: (alert) => scheduleAlert(alert, clock),
    cancelAlert: (alertId) => Notifications.cancelScheduledNotificationAsync(alertId),
    subscribeToAlertTaps,
  };
}
