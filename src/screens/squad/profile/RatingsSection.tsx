import { meanBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Card, Section, Text } from '@/components/ui';
import { listRatings, type DatedRating } from '@/engine/stats/playerHistory';
import { createStylesHook, spacing } from '@/theme';
import type { PlayerHistoryEntry } from '@/types/stats';
import { formatStoredDate } from '@/utils/dates';

const MAX_RATING = 5;
const HEIGHT_PER_POINT = 14;

function RatingColumn({ kickOff, rating }: DatedRating): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${formatStoredDate(kickOff, 'D MMMM')}: rated ${rating} of ${MAX_RATING}`}
      style={styles.column}
    >
      <Text variant="figureSmall" isCompact>
        {rating}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { height: rating * HEIGHT_PER_POINT }]} />
      </View>
      <Text variant="small" colour="textSecondary" align="center" isCompact>
        {formatStoredDate(kickOff, 'D[\n]MMM')}
      </Text>
    </View>
  );
}

export function RatingsSection({ history }: { history: readonly PlayerHistoryEntry[] }): ReactElement {
  const styles = useStyles();
  const ratings = listRatings(history);
  if (ratings.length === 0) {
    return (
      <Section title="Ratings">
        <Card>
          <Text colour="textSecondary">No ratings yet. You can rate each player after a match.</Text>
        </Card>
      </Section>
    );
  }
  const average = meanBy(ratings, ({ rating }) => rating).toFixed(1);
  return (
    <Section
      title="Ratings"
      accessory={
        <Text variant="caption" colour="textSecondary">
          Average {average} of {MAX_RATING}
        </Text>
      }
    >
      <Card style={styles.chart}>
        {/* Inverted, so that time runs to the right and the chart opens at the latest match. */}
        <FlatList
          horizontal
          inverted
          data={ratings}
          keyExtractor={({ fixtureId }) => fixtureId}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.columns}
          renderItem={({ item }) => <RatingColumn {...item} />}
        />
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  chart: { paddingHorizontal: 0, paddingVertical: 12 },
  columns: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  column: { width: 40, alignItems: 'center', gap: spacing.xs },
  track: {
    width: 20,
    height: MAX_RATING * HEIGHT_PER_POINT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colours.track,
  },
  bar: { borderRadius: spacing.xs, backgroundColor: colours.accent },
}));
