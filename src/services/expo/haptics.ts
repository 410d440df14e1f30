import { delay } from 'es-toolkit';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticKind, Haptics } from '../types';

const ALERT_PULSE_COUNT = 4;
const ALERT_PULSE_INTERVAL_MS = 450;

/** One haptic is too brief to notice while watching a match, so an alert repeats it. */
async function playAlert(): Promise<void> {
  for (let pulseIndex = 0; pulseIndex < ALERT_PULSE_COUNT; pulseIndex++) {
    await notificationAsync(NotificationFeedbackType.Error);
    await delay(ALERT_PULSE_INTERVAL_MS);
  }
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
