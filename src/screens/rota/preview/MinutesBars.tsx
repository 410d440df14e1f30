import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ProgressBar, Section, Text } from '@/components/ui';
import type { PlayerSummary, RotaSummary } from '@/engine/rota/summary';
import type { GetPlayerName } from '@/engine/rota/types';
import { spacing } from '@/theme';

interface MinutesRowProps extends Pick<PlayerSummary, 'minutes'> {
  name: string;
  matchMinutes: number;
  isUnderHalf: boolean;
}

const MinutesRow = memo(function MinutesRow({
  name,
  minutes,
  matchMinutes,
  isUnderHalf,
}: MinutesRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="captionStrong" numberOfLines={1} isCompact style={styles.name}>
        {name}
      </Text>
      <View style={styles.bar}>
        <ProgressBar fraction={minutes / matchMinutes} tone={isUnderHalf ? 'warning' : 'accent'} markerFraction={0.5} />
      </View>
      <Text
        variant="figureSmall"
        colour={isUnderHalf ? 'warning' : 'text'}
        align="right"
        isCompact
        style={styles.minutes}
      >
        {`${minutes}′`}
      </Text>
    </View>
  );
});

interface MinutesBarsProps {
  summary: RotaSummary;
  matchMinutes: number;
  getName: GetPlayerName;
}

export function MinutesBars({ summary, matchMinutes, getName }: MinutesBarsProps): ReactElement {
  const legend = (
    <Text variant="small" colour="textSecondary" isCompact>
      Line marks half the match
    </Text>
  );
  return (
    <Section title="Minutes each" accessory={legend}>
      <Card>
        {summary.players.map(({ playerId, minutes }) => (
          <MinutesRow
            key={playerId}
            name={getName(playerId)}
            minutes={minutes}
            matchMinutes={matchMinutes}
            isUnderHalf={summary.underHalfPlayerIds.includes(playerId)}
          />
        ))}
        <Text variant="caption" colour="textSecondary" style={styles.footnote}>
          {summary.longestBenchMinutes === 0
            ? 'Nobody waits on the bench.'
            : `The longest wait on the bench is ${summary.longestBenchMinutes} min.`}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { width: '26%' },
  bar: { flex: 1 },
  minutes: { width: 34 },
  footnote: { marginTop: spacing.xs },
});
