import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outcome } from '@/engine/fixtures/fixtureSummary';
import type { Tone } from '@/theme';
import { Badge } from './ui';

export const OUTCOME_BADGES: Record<Outcome, { label: string; tone?: Tone }> = {
  won: { label: 'Won', tone: 'success' },
  drawn: { label: 'Drew' },
  lost: { label: 'Lost', tone: 'danger' },
};

/** W, D or L, at one width so that the badges of a list line up. */
export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactElement {
  const { label, tone } = OUTCOME_BADGES[outcome];
  return (
    <View style={styles.badge}>
      <Badge label={label.charAt(0)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 28 } });
