import { isNull, omitBy } from 'es-toolkit';
import {
  AndroidImportance,
  AndroidNotificationPriority,
  AndroidNotificationVisibility,
  type NotificationChannelInput,
  type NotificationContentInput,
  type NotificationRequest,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { ScheduledAlert } from '../types';
import { ALERT_VIBRATION_PATTERN } from './haptics';

type AlertStyle = Pick<ScheduledAlert, 'hasSound' | 'hasVibration'>;

/** Bundled by app.config.ts. iOS vibrates only for a notification that has a sound. */
const SILENT_SOUND_FILE = 'silence.wav';

const storedAlertSchema = z.object({
  id: z.string(),
  fireAt: z.number(),
  title: z.string(),
  body: z.string(),
  hasSound: z.boolean(),
  hasVibration: z.boolean(),
  fixtureId: z.string().nullable().default(null),
});

/** Android fixes a channel's sound and vibration when it is created, so each combination has its own. */
export function getChannelIdentity({ hasSound, hasVibration }: AlertStyle): { id: string; name: string } {
  if (hasSound && hasVibration) return { id: 'match-sound-vibration', name: 'Match alerts' };
  if (hasSound) return { id: 'match-sound', name: 'Match alerts (sound only)' };
  if (hasVibration) return { id: 'match-vibration', name: 'Match alerts (vibration only)' };
  return { id: 'match-silent', name: 'Match alerts (silent)' };
}

export function buildChannel(style: AlertStyle): NotificationChannelInput {
  return {
    name: getChannelIdentity(style).name,
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    showBadge: false,
    enableVibrate: style.hasVibration,
    ...(style.hasVibration && { vibrationPattern: ALERT_VIBRATION_PATTERN }),
    // A channel without the `sound` key plays the default sound.
    ...(!style.hasSound && { sound: null }),
  };
}

function getSound({ hasSound, hasVibration }: AlertStyle): boolean | string {
  return Platform.OS === 'ios' && hasVibration && !hasSound ? SILENT_SOUND_FILE : hasSound;
}

export function buildContent(alert: ScheduledAlert): NotificationContentInput {
  return {
    title: alert.title,
    body: alert.body,
    // iOS reports a pending trigger as an interval, so `fireAt` can only be read back from here.
    // It stores `data` as a property list, which has no null.
    data: omitBy({ ...alert }, isNull),
    sound: getSound(alert),
    interruptionLevel: 'timeSensitive',
    // Android 7 has no channels and reads these two from the notification.
    priority: AndroidNotificationPriority.MAX,
    ...(alert.hasVibration && { vibrate: ALERT_VIBRATION_PATTERN }),
  };
}

/** Returns the alert that `buildContent` stored in `request`, or null if it holds none. */
export function readAlert(request: NotificationRequest): ScheduledAlert | null {
  return storedAlertSchema.safeParse(request.content.data).data ?? null;
}
