import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { Badge, ProgressBar, Text, Touchable } from '@/components/ui';
import type { LedgerEntry } from '@/engine/fairness/ledger';
import { formatDeficit, formatShare } from '@/engine/fairness/ledgerLabels';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/labels';

interface LedgerRowProps {
  entry: LedgerEntry;
  medianShare: number;
  onPress(): void;
}

function listDetails({ minutes, startCount, keeperMinutes }: LedgerEntry): string[] {
  return [
    `${minutes} min`,
    formatCount(startCount, 'start'),
    ...(keeperMinutes > 0 ? [`${keeperMinutes} in goal`] : []),
  ];
}

export function LedgerRow({ entry, medianShare, onPress }: LedgerRowProps): ReactElement {
  const { player, isFlagged } = entry;
  const status = player.archived ? 'Archived' : formatDeficit(entry.deficitMinutes);
  const details = listDetails(entry);
  const description = [player.name, ...(isFlagged ? ['flagged'] : []), formatShare(entry.share), status, ...details];
  return (
    <Touchable aria-label={description.join(', ')} feedback="dim" onPress={onPress} style={styles.row}>
      <PlayerAvatar player={player} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={1} isCompact style={styles.name}>
            {player.name}
          </Text>
          {isFlagged || player.archived ? (
            <Badge label={status} tone={isFlagged ? 'warning' : undefined} />
          ) : (
            <Text variant="caption" colour="textSecondary" isCompact>
              {status}
            </Text>
          )}
        </View>
        <ProgressBar fraction={entry.share} tone={isFlagged ? 'warning' : 'accent'} markerFraction={medianShare} />
        <Text variant="small" colour="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
      <Text variant="figure" colour={isFlagged ? 'warning' : 'text'} align="right" isCompact style={styles.share}>
        {formatShare(entry.share)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12, paddingVertical: spacing.sm },
  body: { flex: 1, gap: 5 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  share: { minWidth: 42 },
});
