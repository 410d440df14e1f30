import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutcomeBadge } from '@/components/OutcomeBadge';
import { Text } from '@/components/ui';
import { getOutcome } from '@/engine/fixtures/fixtureSummary';
import { spacing } from '@/theme';
import type { MatchResult } from '@/types/stats';
import { formatScore } from '@/utils/labels';

function ResultRow({ result }: { result: MatchResult }): ReactElement {
  const outcome = getOutcome(result);
  const score = formatScore(result);
  return (
    <View accessible aria-label={`${result.opponent}: ${outcome} ${score}`} style={styles.row}>
      {outcome && <OutcomeBadge outcome={outcome} />}
      <Text variant="figureSmall" isCompact>
        {score}
      </Text>
    </View>
  );
}

export function RecentForm({ results }: { results: readonly MatchResult[] }): ReactElement {
  return (
    <View style={styles.form}>
      <Text variant="smallStrong" isCompact>
        Recent form
      </Text>
      {results.map((result) => (
        <ResultRow key={result.id} result={result} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
