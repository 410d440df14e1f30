import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PITCH_COLOURS, radius } from '@/theme';

/** Marks a player who is in the change that the card shows. */
export const ChangeMark = memo(function ChangeMark({ direction }: { direction: 'on' | 'off' }): ReactElement {
  const Arrow = direction === 'on' ? ArrowUp : ArrowDown;
  return (
    <View aria-hidden style={styles.change}>
      <Arrow size={13} strokeWidth={3} color={direction === 'on' ? PITCH_COLOURS.success : PITCH_COLOURS.danger} />
    </View>
  );
});

export function CardMark({ type }: { type: 'yellow' | 'red' }): ReactElement {
  const backgroundColor = type === 'yellow' ? PITCH_COLOURS.warning : PITCH_COLOURS.danger;
  return <View aria-hidden style={[styles.card, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  change: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: PITCH_COLOURS.onMarker,
  },
  card: { width: 11, height: 15, borderRadius: 2, borderWidth: 1, borderColor: PITCH_COLOURS.onMarker },
});
