import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme, type ColourName } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: ColourName;
  height?: number;
  /** Draws a reference mark, such as the median, at this fraction. */
  markerFraction?: number;
}

/** Hidden from screen readers: the figure that it shows always stands beside it as text. */
export function ProgressBar({ fraction, tone = 'accent', height = 8, markerFraction }: ProgressBarProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Bar
        progress={fraction}
        width={null}
        height={height}
        color={colours[tone]}
        unfilledColor={colours.track}
        borderWidth={0}
        borderRadius={height / 2}
        animated={false}
      />
      {markerFraction !== undefined && (
        <View style={[styles.marker, { left: `${markerFraction * 100}%`, backgroundColor: colours.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, borderRadius: 1 },
});
