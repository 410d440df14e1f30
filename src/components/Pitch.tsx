import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PITCH_COLOURS, radius, spacing } from '@/theme';

const STRIPE_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];

interface PitchProps {
  /** Sets the size: a height, an aspect ratio or a flex. */
  style?: StyleProp<ViewStyle>;
  /** The height of one marker. Slots at y = 0 and y = 1 stay this far inside the pitch, halved. */
  markerHeight: number;
  /** The space above the first line of markers and below the last. */
  padding?: number;
  /** `PitchSlot`s. */
  children: ReactNode;
}

/** The team's own half, with its goal at the bottom. */
export function Pitch({ style, markerHeight, padding = spacing.sm, children }: PitchProps): ReactElement {
  return (
    <View style={[styles.pitch, style]}>
      <View aria-hidden style={styles.markings}>
        {STRIPE_INDEXES.map((index) => (
          <View key={index} style={[styles.band, index % 2 === 1 && styles.stripe]} />
        ))}
        <View style={styles.boundary}>
          <View style={styles.centreCircle} />
          <View style={styles.penaltyArea} />
        </View>
      </View>
      <View style={[styles.slots, { marginVertical: markerHeight / 2 + padding }]}>{children}</View>
    </View>
  );
}

interface PitchSlotProps {
  /** Formation coordinates, from 0 to 1. */
  x: number;
  y: number;
  width: number;
  height: number;
  children: ReactNode;
}

/** A box of the given size, centred on a formation coordinate. */
export function PitchSlot({ x, y, width, height, children }: PitchSlotProps): ReactElement {
  const position: ViewStyle = {
    left: `${x * 100}%`,
    top: `${(1 - y) * 100}%`,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
  return <View style={[styles.slot, position, { width, height }]}>{children}</View>;
}

const LINE = { borderWidth: 1.5, borderColor: PITCH_COLOURS.line };

const styles = StyleSheet.create({
  pitch: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: PITCH_COLOURS.grass },
  markings: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  band: { flex: 1 },
  stripe: { backgroundColor: PITCH_COLOURS.stripe },
  boundary: { ...LINE, position: 'absolute', inset: 6, alignItems: 'center', overflow: 'hidden', borderRadius: 4 },
  centreCircle: { ...LINE, width: '28%', aspectRatio: 1, marginTop: '-14%', borderRadius: radius.round },
  penaltyArea: { ...LINE, position: 'absolute', bottom: 0, width: '50%', height: '23%', borderBottomWidth: 0 },
  slots: { flex: 1 },
  slot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
