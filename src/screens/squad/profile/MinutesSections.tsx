import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import Flag from 'lucide-react-native/icons/flag';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListCard, ListRow, ProgressBar, Section, Text } from '@/components/ui';
import { formatDeficit, formatShare } from '@/engine/fairness/ledgerLabels';
import { getPositionMinutes } from '@/engine/stats/playerHistory';
import type { PlayerSeason } from '@/store/stats/playerSeasonStore';
import { spacing, type ColourName } from '@/theme';
import type { PlayerHistoryEntry } from '@/types/stats';
import { POSITION_LABELS } from '@/utils/labels';

interface MinutesBarProps {
  label: string;
  minutes: number;
  /** The minutes that fill the bar. */
  maxMinutes: number;
  colour: ColourName;
}

function MinutesBar({ label, minutes, maxMinutes, colour }: MinutesBarProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${minutes} minutes`} style={styles.row}>
      <Text variant="caption" isCompact style={styles.label}>
        {label}
      </Text>
      <View style={styles.bar}>
        <ProgressBar fraction={maxMinutes === 0 ? 0 : minutes / maxMinutes} tone={colour} />
      </View>
      <Text
        variant="figure"
        colour={minutes === 0 ? 'textSecondary' : 'text'}
        align="right"
        isCompact
        style={styles.value}
      >
        {minutes}
      </Text>
    </View>
  );
}

export function MinutesSection({ playerSeason }: { playerSeason: PlayerSeason }): ReactElement {
  const navigation = useNavigation();
  const { player, season, figures, teamAverageMinutes, ledgerEntry, medianShare } = playerSeason;
  const maxMinutes = Math.max(figures.minutes, teamAverageMinutes);
  return (
    <Section title="Minutes">
      <ListCard>
        <View style={styles.bars}>
          <MinutesBar label="This player" minutes={figures.minutes} maxMinutes={maxMinutes} colour="accent" />
          <MinutesBar
            label="Team average"
            minutes={teamAverageMinutes}
            maxMinutes={maxMinutes}
            colour="textSecondary"
          />
        </View>
        {ledgerEntry && (
          <ListRow
            leading={
              <Icon
                icon={ledgerEntry.isFlagged ? Flag : Scale}
                colour={ledgerEntry.isFlagged ? 'warning' : 'textSecondary'}
              />
            }
            title={`${formatShare(ledgerEntry.share)} of possible minutes`}
            subtitle={`Median ${formatShare(medianShare)} · ${formatDeficit(ledgerEntry.deficitMinutes)}`}
            onPress={() => navigation.navigate('PlayerFairness', { playerId: player.id, seasonId: season.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}

export function PositionsSection({ history }: { history: readonly PlayerHistoryEntry[] }): ReactElement {
  const rows = getPositionMinutes(history);
  const totalMinutes = sumBy(rows, (row) => row.minutes);
  return (
    <Section title="Minutes by position">
      <ListCard>
        <View style={styles.bars}>
          {rows.map(({ position, minutes }) => (
            <MinutesBar
              key={position ?? 'unrecorded'}
              label={position ? POSITION_LABELS[position] : 'Not recorded'}
              minutes={minutes}
              maxMinutes={totalMinutes}
              colour={position ?? 'textSecondary'}
            />
          ))}
        </View>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: 104 },
  bar: { flex: 1 },
  value: { minWidth: 40 },
});
