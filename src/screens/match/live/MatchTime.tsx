import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { formatAddedTime, formatDuration, getHalfEndMs, SECOND_MS } from '@/engine/match/matchClock';
import type { MatchState } from '@/engine/match/MatchState';
import { useAppStore } from '@/store/core/hooks';
import { matchStore } from '@/store/match/matchStore';
import { COMPACT_MAX_FONT_SCALE, spacing, TEXT_STYLES, type ColourName, type TextVariant } from '@/theme';

// Only the components in this file subscribe to the clock, so only they render again every second.

/** The figure font's widest digit, 8, advances 0.487 em. */
const DIGIT_WIDTH_EM = 0.49;

interface FigureStyle {
  variant: TextVariant;
  colour?: ColourName;
}

interface TimeProps extends FigureStyle {
  state: MatchState;
}

interface CountdownBarProps {
  state: MatchState;
  startMs: number;
  dueMs: number;
}

/** Before kick-off the store's clock, if any, is another match's. */
function useClockMs(state: MatchState): number {
  return useAppStore(matchStore, ({ clockMs }) => (state.phase === 'beforeKickOff' ? 0 : clockMs));
}

function useRemainingMs(state: MatchState, dueMs: number): number {
  return dueMs - Math.min(useClockMs(state), getHalfEndMs(state));
}

/** The figure font has no tabular digits, so each gets a box of one width and the time does not jitter. */
function FixedWidthFigure({ text, variant, colour }: FigureStyle & { text: string }): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);
  const digitStyle = { minWidth: (TEXT_STYLES[variant].fontSize ?? 0) * fontScale * DIGIT_WIDTH_EM };
  return (
    <View accessible role="timer" aria-label={text} style={styles.figure}>
      {Array.from(text, (character, index) => (
        <Text
          key={index}
          variant={variant}
          colour={colour}
          align="center"
          isCompact
          style={/\d/.test(character) && digitStyle}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}

/** Stops at the half's end, and shows added time beside it. */
export function ClockText({ state, ...figureStyle }: TimeProps): ReactElement {
  const clockMs = useClockMs(state);
  const addedMs = clockMs - getHalfEndMs(state);
  return (
    <View style={styles.clock}>
      <FixedWidthFigure {...figureStyle} text={formatDuration(Math.min(clockMs, getHalfEndMs(state)))} />
      {addedMs >= SECOND_MS && <FixedWidthFigure variant="figure" colour="warning" text={formatAddedTime(addedMs)} />}
    </View>
  );
}

export function Countdown({ state, dueMs, ...figureStyle }: TimeProps & { dueMs: number }): ReactElement {
  return <FixedWidthFigure {...figureStyle} text={formatDuration(useRemainingMs(state, dueMs))} />;
}

export function CountdownBar({ state, startMs, dueMs }: CountdownBarProps): ReactElement {
  const remainingFraction = useRemainingMs(state, dueMs) / Math.max(SECOND_MS, dueMs - startMs);
  return <ProgressBar fraction={1 - remainingFraction} tone="warning" height={4} />;
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row' },
  clock: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
