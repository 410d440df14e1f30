import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateBlock } from '@/components/DateBlock';
import { ProgressBar, Text, Touchable } from '@/components/ui';
import { formatShare } from '@/engine/fairness/ledgerLabels';
import { getMatchShare } from '@/engine/stats/playerHistory';
import type { PlayerHistoryEntry } from '@/types/stats';
import { formatStoredDate } from '@/utils/dates';
import { COMPETITION_LABELS } from '@/utils/labels';

interface MatchShareRowProps {
  match: PlayerHistoryEntry;
  markerFraction: number | undefined;
  onPress(): void;
}

function describeRole({ started, minutesPlayed }: PlayerHistoryEntry): string {
  if (minutesPlayed === 0) return 'Didn’t play';
  return started ? 'Started' : 'Came on';
}

export function MatchShareRow({ match, markerFraction, onPress }: MatchShareRowProps): ReactElement {
  const share = getMatchShare(match);
  const minutes = `${match.minutesPlayed} of ${match.possibleMinutes} min`;
  const details = [
    COMPETITION_LABELS[match.competition],
    describeRole(match),
    ...(match.keeperMinutes > 0 ? [`${match.keeperMinutes} in goal`] : []),
  ];
  const description = [match.opponent, formatStoredDate(match.kickOff, 'D MMMM'), minutes, ...details];
  return (
    <Touchable aria-label={description.join(', ')} feedback="dim" onPress={onPress} style={styles.row}>
      <DateBlock date={match.kickOff} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={1} isCompact style={styles.opponent}>
            {match.opponent}
          </Text>
          <Text variant="caption" colour="textSecondary" isCompact>
            {minutes}
          </Text>
        </View>
        <ProgressBar fraction={share} markerFraction={markerFraction} />
        <Text variant="small" colour="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
      <Text variant="figure" align="right" isCompact style={styles.share}>
        {formatShare(share)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12, paddingVertical: 8 },
  body: { flex: 1, gap: 5 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  opponent: { flex: 1 },
  share: { minWidth: 42 },
});
