import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, ProgressBar, Text, Touchable } from '@/components/ui';
import { formatShare } from '@/engine/fairness/ledgerLabels';
import { spacing } from '@/theme';
import { joinFacts } from '@/utils/labels';

interface ShareRowProps {
  leading: ReactNode;
  title: string;
  /** Shown at the right of the title, or under a long one. */
  status: string;
  details: readonly string[];
  share: number;
  medianShare: number | undefined;
  isFlagged?: boolean;
  accessibilityLabel: string;
  onPress(): void;
}

/** A share of possible minutes as a bar and a percentage, for a player's season or for one match. */
export function ShareRow(props: ShareRowProps): ReactElement {
  const { leading, title, status, details, share, medianShare, isFlagged, accessibilityLabel, onPress } = props;
  return (
    <Touchable aria-label={accessibilityLabel} feedback="dim" onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {isFlagged ? (
            <Badge label={status} tone="warning" />
          ) : (
            <Text variant="caption" colour="textSecondary">
              {status}
            </Text>
          )}
        </View>
        <ProgressBar fraction={share} tone={isFlagged ? 'warning' : 'accent'} markerFraction={medianShare} />
        <Text variant="small" colour="textSecondary">
          {joinFacts(details)}
        </Text>
      </View>
      <Text variant="figure" colour={isFlagged ? 'warning' : 'text'} align="right" isCompact style={styles.share}>
        {formatShare(share)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12, paddingVertical: spacing.sm },
  body: { flex: 1, gap: 5 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
  share: { minWidth: 42 },
});
