import { zodResolver } from '@hookform/resolvers/zod';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useFormSubmit } from '@/components/hooks/useFormSubmit';
import { StackScreen } from '@/components/StackScreen';
import { Button, ErrorNotice, PendingState, Section } from '@/components/ui';
import { hasRecord } from '@/engine/fixtures/fixtureFacts';
import type { PlayerReview } from '@/engine/match/record/editRecord';
import { hasReview } from '@/engine/match/record/MatchRecord';
import { describeContribution } from '@/engine/match/record/recordText';
import { reviewFormSchema, toReviewInput, type ReviewInput } from '@/engine/match/record/reviewInput';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/core/hooks';
import { recordStore } from '@/store/record/recordStore';
import { spacing } from '@/theme';
import { IconLine } from './IconLine';
import { NoResultState } from './NoResultState';
import { ReviewCard } from './review/ReviewCard';
import { ScoreCard } from './ScoreCard';
import { useRecordView, type RecordView } from './useRecordView';

const TITLE = 'After the match';

function ReviewForm({ view, onFinish }: { view: RecordView; onFinish(): void }): ReactElement {
  const saveReviews = useAppStore(recordStore, (state) => state.saveReviews);
  const { fixture, events, playerMatches } = view.record;
  const form = useForm<ReviewInput, unknown, PlayerReview[]>({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: toReviewInput(playerMatches),
  });
  const { errors, isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const submit = useFormSubmit(form, async (reviews) => {
    await saveReviews(fixture.id, reviews);
    allowLeaving();
    onFinish();
  });

  const footer = (
    <>
      <ErrorNotice message={errors.root?.message} />
      <View style={styles.actions}>
        <Button
          label={playerMatches.some(hasReview) ? 'Cancel' : 'Skip for now'}
          variant="secondary"
          onPress={onFinish}
          style={styles.skip}
        />
        <Button label="Save" isBusy={submit.isRunning} onPress={submit.run} style={styles.save} />
      </View>
    </>
  );
  const hint = <IconLine icon={Trophy} colour="warning" text="Tap a trophy to pick your player of the match." />;
  return (
    <StackScreen title={TITLE} subtitle="Only you see ratings and notes" footer={footer}>
      <ScoreCard teamName={view.team.name} fixture={fixture} footer={playerMatches.length > 0 && hint} />
      {playerMatches.length > 0 && (
        <Section title="How did they do?">
          {playerMatches.map((row, index) => (
            <ReviewCard
              key={row.playerId}
              control={form.control}
              index={index}
              player={view.getPlayer(row.playerId)}
              summary={describeContribution(row, events)}
              hasNote={row.note !== null}
            />
          ))}
        </Section>
      )}
    </StackScreen>
  );
}

export function PostMatchScreen({ navigation, route }: StackScreenProps<'PostMatch'>): ReactElement {
  const { fixtureId } = route.params;
  const { view, loadResult } = useRecordView(fixtureId);
  if (!view || !hasRecord(view.record.fixture)) {
    return <StackScreen title={TITLE}>{view ? <NoResultState /> : <PendingState {...loadResult} />}</StackScreen>;
  }
  // `popTo` returns to the record if it is below this screen, and otherwise replaces this screen with it.
  return <ReviewForm view={view} onFinish={() => navigation.popTo('MatchRecord', { fixtureId })} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  skip: { flexShrink: 1 },
  save: { flexGrow: 1 },
});
