import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAction } from '@/components/hooks/useAction';
import { StackScreen } from '@/components/StackScreen';
import {
  Button,
  IconButton,
  PendingState,
  SegmentedControl,
  showToast,
  useRequestConfirmation,
  type Option,
} from '@/components/ui';
import { hasRecord } from '@/engine/fixtures/fixtureFacts';
import { hasReview } from '@/engine/match/record/MatchRecord';
import type { StackScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/core/hooks';
import { recordStore } from '@/store/record/recordStore';
import { formatStoredDate } from '@/utils/dates';
import { joinFacts } from '@/utils/labels';
import { TimelinePanel } from './events/TimelinePanel';
import { MinutesPanel } from './minutes/MinutesPanel';
import { NoResultState } from './NoResultState';
import { ResultCard } from './ResultCard';
import { ReviewsPanel } from './review/ReviewsPanel';
import { ShareSummarySheet } from './ShareSummarySheet';
import { useRecordView } from './useRecordView';

type Panel = 'timeline' | 'minutes' | 'ratings';

const TITLE = 'Match record';

const PANEL_OPTIONS: readonly Option<Panel>[] = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'minutes', label: 'Minutes' },
  { value: 'ratings', label: 'Ratings' },
];

export function MatchRecordScreen({ navigation, route }: StackScreenProps<'MatchRecord'>): ReactElement {
  const { fixtureId } = route.params;
  const { view: loadedView, loadResult } = useRecordView(fixtureId);
  const view = loadResult.errorMessage === null ? loadedView : null;
  const clearResult = useAppStore(recordStore, (state) => state.clearResult);
  const requestConfirmation = useRequestConfirmation();
  const [panel, setPanel] = useState<Panel>('timeline');
  const [isSharing, setIsSharing] = useState(false);

  const clear = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this result?',
      message:
        'The score, timeline, minutes, ratings and notes go, and the match leaves your stats. The fixture stays, ready to play or enter again.',
      confirmLabel: 'Clear for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await clearResult(fixtureId);
    navigation.popTo('FixtureDetail', { fixtureId });
    showToast({ message: 'Result cleared' });
  });

  if (!view || !hasRecord(view.record.fixture)) {
    return <StackScreen title={TITLE}>{view ? <NoResultState /> : <PendingState {...loadResult} />}</StackScreen>;
  }

  function openReviews(): void {
    navigation.navigate('PostMatch', { fixtureId });
  }

  const { fixture, playerMatches } = view.record;
  const isAwaitingReviews = playerMatches.length > 0 && !playerMatches.some(hasReview);
  return (
    <StackScreen
      title={TITLE}
      subtitle={joinFacts([formatStoredDate(fixture.kickOff, 'ddd D MMM YYYY'), fixture.venue])}
      actions={<IconButton icon={Share} label="Share a summary" onPress={() => setIsSharing(true)} />}
      footer={isAwaitingReviews && <Button label="Rate players" icon={Star} onPress={openReviews} />}
    >
      <ResultCard view={view} />
      <SegmentedControl label="Part of the record" options={PANEL_OPTIONS} value={panel} onChange={setPanel} />
      {panel === 'timeline' && <TimelinePanel view={view} />}
      {panel === 'minutes' && <MinutesPanel view={view} />}
      {panel === 'ratings' && <ReviewsPanel view={view} onEdit={openReviews} />}
      <Button label="Clear result" icon={Trash} variant="danger" size="small" onPress={clear.run} />
      {isSharing && <ShareSummarySheet view={view} onClose={() => setIsSharing(false)} />}
    </StackScreen>
  );
}
