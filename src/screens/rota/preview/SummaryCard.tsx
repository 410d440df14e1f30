import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import type { RotaSummary } from '@/engine/rota/summary';
import { describeMinutes } from '@/engine/share/planWording';
import { formatCount } from '@/utils/labels';

/** On a narrower screen, or with larger text, the icon gives its room to the words. */
const MIN_WIDTH_FOR_ICON = 360;

interface SummaryCardProps {
  summary: RotaSummary;
  keeperText: string;
  isEven: boolean;
}

export function SummaryCard({ summary, keeperText, isEven }: SummaryCardProps): ReactElement {
  const { spread, outfieldSpread, substitutionCount } = summary;
  const { width, fontScale } = useWindowDimensions();
  const tone = isEven ? 'success' : 'warning';
  const isOutfield = outfieldSpread !== null && outfieldSpread !== spread;
  const leadingSpread = outfieldSpread ?? spread;
  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={`${isOutfield ? 'Outfield spread' : 'Spread'}: ${leadingSpread} min`}
        style={styles.spread}
      >
        <Text variant="figureDisplay" colour={tone} isCompact style={styles.figure}>
          {leadingSpread}
        </Text>
        <Text variant="small" colour="textSecondary" align="center" isCompact>
          {isOutfield ? 'min spread\noutfield' : 'min spread'}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{describeMinutes(summary)}</Text>
        <Text variant="caption" colour="textSecondary">
          {keeperText}
        </Text>
        {isOutfield && (
          <Text variant="caption" colour="textSecondary">
            {`${spread} min spread with the keeper`}
          </Text>
        )}
        <Text variant="caption" colour="textSecondary">
          {substitutionCount === 0 ? 'No substitutions' : formatCount(substitutionCount, 'substitution')}
        </Text>
      </View>
      {width / fontScale >= MIN_WIDTH_FOR_ICON && <Icon icon={isEven ? CircleCheck : Scale} size={24} colour={tone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12, paddingVertical: 10 },
  spread: { alignItems: 'center' },
  figure: { marginVertical: -12 },
  text: { flex: 1 },
});
