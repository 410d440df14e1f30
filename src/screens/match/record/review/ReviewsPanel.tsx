import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, ListCard, Text } from '@/components/ui';
import { hasReview } from '@/engine/match/record/MatchRecord';
import { describeContribution } from '@/engine/match/record/recordText';
import { spacing } from '@/theme';
import type { PlayerMatch } from '@/types/record';
import type { RecordView } from '../useRecordView';
import { RatingStars } from './RatingStars';
import { ReviewHeader } from './ReviewHeader';

function ReviewRow({ view, review }: { view: RecordView; review: PlayerMatch }): ReactElement {
  const rating =
    review.rating === null ? (
      <Text variant="caption" colour="textSecondary">
        Not rated
      </Text>
    ) : (
      <RatingStars rating={review.rating} />
    );
  return (
    <View style={styles.row}>
      <ReviewHeader
        player={view.getPlayer(review.playerId)}
        summary={describeContribution(review, view.record.events)}
        isAwarded={review.potm}
        trailing={rating}
      />
      {review.note ? (
        <Text variant="caption" colour="textSecondary" style={styles.note}>
          {review.note}
        </Text>
      ) : null}
    </View>
  );
}

export function ReviewsPanel({ view, onEdit }: { view: RecordView; onEdit(): void }): ReactElement {
  const { playerMatches } = view.record;
  if (!playerMatches.some(hasReview)) {
    return (
      <EmptyState illustration="shirt" title="No ratings yet" message="Ratings and notes are for your eyes only." />
    );
  }
  return (
    <>
      <Button label="Edit ratings and notes" icon={Pencil} variant="secondary" size="small" onPress={onEdit} />
      <ListCard>
        {playerMatches.map((row) => (
          <ReviewRow key={row.playerId} view={view} review={row} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  note: { marginLeft: spacing.xxl },
});
