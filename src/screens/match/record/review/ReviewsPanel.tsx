import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import { Button, EmptyState, ListCard, Text } from '@/components/ui';
import { hasReview } from '@/engine/match/record/MatchRecord';
import { spacing } from '@/theme';
import type { Player } from '@/types/player';
import type { PlayerMatch } from '@/types/record';
import type { RecordView } from '../useRecordView';
import { RatingStars } from './RatingStars';

function ReviewRow({ player, review }: { player: Player; review: PlayerMatch }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <PlayerAvatar player={player} />
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {player.name}
          </Text>
          {review.potm && (
            <Text variant="captionStrong" colour="warning">
              Player of the match
            </Text>
          )}
        </View>
        {review.rating === null ? (
          <Text variant="caption" colour="textSecondary">
            Not rated
          </Text>
        ) : (
          <RatingStars rating={review.rating} />
        )}
      </View>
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
          <ReviewRow key={row.playerId} player={view.getPlayer(row.playerId)} review={row} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  note: { marginLeft: spacing.xxl },
});
