import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui';
import { createStylesHook, radius, spacing, type ColourName } from '@/theme';
import type { MatchResult, TeamTotals } from '@/types/stats';
import { MirroredFigures } from './MirroredFigures';
import { RecentForm } from './RecentForm';
import { useTableMetrics } from './useTableMetrics';

interface TotalProps {
  label: string;
  value: number;
  colour?: ColourName;
}

function LargeTotal({ label, value, colour }: TotalProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text variant="figureLarge" colour={colour} isCompact>
        {value}
      </Text>
      <Text variant="small" colour="textSecondary" isCompact>
        {label}
      </Text>
    </View>
  );
}

function InlineTotal({ label, value, colour }: TotalProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={useStyles().inlineTotal}>
      <Text variant="small" colour="textSecondary" isCompact>
        {label}
      </Text>
      <Text variant="figure" colour={colour} isCompact>
        {value}
      </Text>
    </View>
  );
}

interface TeamTotalsColumnProps {
  totals: TeamTotals;
  recentResults: readonly MatchResult[];
}

export function TeamTotalsColumn({ totals, recentResults }: TeamTotalsColumnProps): ReactElement {
  const styles = useStyles();
  const { totalsWidth, headerHeight } = useTableMetrics();
  return (
    <View style={[styles.column, { width: totalsWidth }]}>
      <View style={[styles.header, { height: headerHeight }]}>
        <Text role="heading" variant="label" colour="textSecondary" isCompact>
          Team
        </Text>
      </View>
      <ScrollView showsVerticalScrollIndicator={false}>
        <View style={styles.group}>
          <LargeTotal label="Played" value={totals.played} colour="accent" />
          <View>
            <InlineTotal label="Won" value={totals.won} colour="success" />
            <InlineTotal label="Drawn" value={totals.drawn} />
            <InlineTotal label="Lost" value={totals.lost} colour="danger" />
          </View>
        </View>
        <View style={styles.group}>
          <MirroredFigures label="Goals" ourValue={totals.goalsFor} theirValue={totals.goalsAgainst} />
        </View>
        <View style={styles.group}>
          <LargeTotal label="Clean sheets" value={totals.cleanSheets} />
        </View>
        <View style={styles.group}>
          <RecentForm results={recentResults} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colours, scheme }) => ({
  column: {
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: scheme === 'dark' ? colours.raised : colours.card,
  },
  header: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  group: { gap: spacing.xs, padding: spacing.sm, borderTopWidth: 1, borderTopColor: colours.track },
  inlineTotal: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
