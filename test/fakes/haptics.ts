import type { HapticKind, Haptics } from '@/services/types';

export interface FakeHaptics extends Haptics {
  playedKinds: HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = { playedKinds: [], play: (kind) => void haptics.playedKinds.push(kind) };
  return haptics;
}
