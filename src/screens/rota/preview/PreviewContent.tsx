import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { Icon, ListCard, ListRow, Notice, screenStyles, SegmentedControl, Text } from '@/components/ui';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { isSpreadWithinInterval } from '@/engine/rota/findFairnessLimit';
import type { RotaOptions } from '@/engine/rota/types';
import { describeKeepers } from '@/engine/share/planWording';
import { spacing } from '@/theme';
import { ChangesView } from './ChangesView';
import { RotaGrid } from './grid/RotaGrid';
import { MinutesBars } from './MinutesBars';
import { NotesCard } from './NotesCard';
import { PitchView } from './PitchView';
import type { RotaViewProps } from './RotaViewProps';
import { SummaryCard } from './SummaryCard';
import { useRotaNotes } from './useRotaNotes';

const VIEW_OPTIONS = [
  { value: 'grid', label: 'Grid' },
  { value: 'pitch', label: 'Pitch' },
  { value: 'changes', label: 'Changes' },
] as const;
type ViewName = (typeof VIEW_OPTIONS)[number]['value'];

const SWAP_HINTS: Partial<Record<ViewName, string>> = {
  grid: 'To swap two players, tap both in the same column, or hold one and drag.',
  pitch: 'To swap two players, tap one and then the other.',
};

function AvailabilityLink({ fixtureId }: { fixtureId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        title="Change who’s playing"
        subtitle="If someone drops out, turns up or is running late."
        leading={<Icon icon={Users} colour="accent" />}
        onPress={() => navigation.navigate('FixtureDetail', { fixtureId }, { pop: true })}
      />
    </ListCard>
  );
}

interface PreviewContentProps extends RotaViewProps {
  onApplyFix(settings: Partial<RotaOptions>): void;
}

export function PreviewContent({ onApplyFix, ...viewProps }: PreviewContentProps): ReactElement {
  const { plan, summary, getName, actions } = viewProps;
  const [viewName, setViewName] = useState<ViewName>('grid');
  const { planNotes, swapNotes } = useRotaNotes(viewProps);
  const isEven = useMemo(() => isSpreadWithinInterval(plan.input, plan.segments), [plan]);

  const scrollY = useSharedValue(0);
  const introHeight = useSharedValue(0);
  const hiddenGridHeight = useDerivedValue(() => scrollY.get() - introHeight.get());
  const trackScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));

  function showView(nextViewName: ViewName): void {
    actions?.selectCell(null);
    setViewName(nextViewName);
  }

  return (
    <Animated.ScrollView
      onScroll={trackScroll}
      scrollEventThrottle={16}
      contentContainerStyle={[screenStyles.content, styles.content]}
    >
      <View onLayout={(event) => introHeight.set(event.nativeEvent.layout.height)} style={styles.intro}>
        <SummaryCard summary={summary} keeperText={describeKeepers(plan.segments, getName)} isEven={isEven} />
        {plan.status === 'locked' && (
          <Notice tone="accent" message="This is the plan as it stood at kick-off, so it can’t be changed." />
        )}
        <NotesCard notes={planNotes} onApplyFix={onApplyFix} />
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={viewName} onChange={showView} />
      </View>
      <View style={styles.body}>
        {viewName === 'grid' && <RotaGrid {...viewProps} hiddenHeight={hiddenGridHeight} />}
        {viewName === 'pitch' && <PitchView {...viewProps} />}
        {viewName === 'changes' && <ChangesView {...viewProps} />}
        {actions && SWAP_HINTS[viewName] && (
          <Text variant="caption" colour="textSecondary">
            {SWAP_HINTS[viewName]}
          </Text>
        )}
        <NotesCard notes={swapNotes} onApplyFix={onApplyFix} />
        <MinutesBars summary={summary} matchMinutes={getMatchMinutes(plan.fixture)} getName={getName} />
        {actions && <AvailabilityLink fixtureId={plan.fixture.id} />}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  intro: { gap: 10, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  body: { gap: spacing.md },
});
