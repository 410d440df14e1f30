import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import type { TextProps } from '@/components/ui/Text';
import { formatDuration, getHalfEndMs, SECOND_MS } from '@/engine/match/matchClock';
import type { MatchState } from '@/engine/match/MatchState';
import { useAppStore } from '@/store/core/hooks';
import { matchStore } from '@/store/match/matchStore';
import { spacing } from '@/theme';

// Only the components in this file subscribe to the clock, so only they render again every second.

interface TimeProps extends Pick<TextProps, 'variant' | 'colour'> {
  state: MatchState;
}

/** Before kick-off the store's clock, if any, is another match's. */
function useClockMs(state: MatchState): number {
  return useAppStore(matchStore, ({ clockMs }) => (state.phase === 'beforeKickOff' ? 0 : clockMs));
}

function useRemainingMs(state: MatchState, dueMs: number): number {
  return dueMs - Math.min(useClockMs(state), getHalfEndMs(state));
}

/** Stops at the half's end, and shows added time beside it. */
export function ClockText({ state, variant, colour }: TimeProps): ReactElement {
  const clockMs = useClockMs(state);
  const addedMs = clockMs - getHalfEndMs(state);
  return (
    <View role="timer" style={styles.clock}>
      <Text variant={variant} colour={colour} isCompact>
        {formatDuration(Math.min(clockMs, getHalfEndMs(state)))}
      </Text>
      {addedMs >= SECOND_MS && (
        <Text variant="figure" colour="warning" isCompact>
          {`+${formatDuration(addedMs)}`}
        </Text>
      )}
    </View>
  );
}

export function Countdown({ state, dueMs, ...textProps }: TimeProps & { dueMs: number }): ReactElement {
  return (
    <Text {...textProps} isCompact>
      {formatDuration(useRemainingMs(state, dueMs))}
    </Text>
  );
}

export function CountdownBar({ state, startMs, dueMs }: TimeProps & { startMs: number; dueMs: number }): ReactElement {
  const remainingFraction = useRemainingMs(state, dueMs) / Math.max(SECOND_MS, dueMs - startMs);
  return <ProgressBar fraction={1 - remainingFraction} tone="warning" height={4} />;
}

const styles = StyleSheet.create({ clock: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs } });
