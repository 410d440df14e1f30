import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Section, Text } from '@/components/ui';
import { STAT_COLUMNS, type FigureName, type PlayerFigures } from '@/engine/stats/playerStats';
import { spacing } from '@/theme';

const HEADER_CARD_FIGURES: readonly FigureName[] = ['appearances', 'minutes', 'goals'];
const COLUMNS = STAT_COLUMNS.filter(({ figure }) => !HEADER_CARD_FIGURES.includes(figure));

export function SeasonFiguresSection({ figures }: { figures: PlayerFigures }): ReactElement {
  return (
    <Section title="Season stats">
      <Card style={styles.grid}>
        {COLUMNS.map(({ figure, label }) => (
          <View key={figure} accessible aria-label={`${label}: ${figures[figure]}`} style={styles.cell}>
            <Text variant="figureLarge" colour={figures[figure] === 0 ? 'textSecondary' : 'text'} isCompact>
              {figures[figure]}
            </Text>
            <Text variant="small" colour="textSecondary" isCompact>
              {label}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingTop: 12 },
  cell: { flexBasis: '28%', flexGrow: 1, paddingBottom: spacing.xxs },
});
