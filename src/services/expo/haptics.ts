import { delay } from 'es-toolkit';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Vibration } from 'react-native';
import type { HapticKind, Haptics } from '../types';

/** Pauses and pulses in milliseconds, long enough to feel through a coat pocket. */
export const ALERT_VIBRATION_PATTERN = [0, 800, 250, 800, 250, 800];

const ALERT_HAPTIC_DURATION_MS = 400;

/**
 * On Android the haptic is three pulses of at most 60 ms at a fifth of full amplitude. The live screen stays awake in a
 * pocket, where no notification vibrates, so the notification's long pattern follows the haptic.
 */
async function playAlert(): Promise<void> {
  await notificationAsync(NotificationFeedbackType.Error);
  await delay(ALERT_HAPTIC_DURATION_MS);
  Vibration.vibrate(ALERT_VIBRATION_PATTERN);
}

const EFFECTS_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  event: () => impactAsync(ImpactFeedbackStyle.Medium),
  alert: playAlert,
};

export const haptics: Haptics = {
  play(kind) {
    // A device without a vibration motor may reject, which must not fail the action that the haptic accompanies.
    EFFECTS_BY_KIND[kind]().catch(() => undefined);
  },
};
