import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTCOME_BADGES } from '@/components/OutcomeBadge';
import { Badge, Text } from '@/components/ui';
import { getOutcome } from '@/engine/fixtures/fixtureSummary';
import { describeCleanSheet, listScorers } from '@/engine/match/record/recordText';
import { spacing } from '@/theme';
import { COMPETITION_LABELS } from '@/utils/labels';
import { EVENT_ICONS } from './events/eventIcons';
import { IconLine } from './IconLine';
import { ScoreCard } from './ScoreCard';
import type { RecordView } from './useRecordView';

/** The final score with its scorers, clean sheet and player of the match. */
export function ResultCard({ view: { team, record, getName } }: { view: RecordView }): ReactElement {
  const { fixture } = record;
  const outcome = getOutcome(fixture);
  const scorers = listScorers(record.events, getName);
  const playerOfTheMatch = record.playerMatches.find((row) => row.potm);
  const header = (
    <View style={styles.header}>
      <Text variant="label" colour="textSecondary" style={styles.status}>
        {`Full time · ${COMPETITION_LABELS[fixture.competition]}`}
      </Text>
      {outcome && <Badge {...OUTCOME_BADGES[outcome]} />}
    </View>
  );
  const lines = [
    scorers.length > 0 && <IconLine key="scorers" {...EVENT_ICONS.goal} text={scorers.join(', ')} />,
    fixture.theirScore === 0 && (
      <IconLine key="cleanSheet" icon={ShieldCheck} colour="GK" text={describeCleanSheet(record, getName)} />
    ),
    playerOfTheMatch && (
      <IconLine
        key="award"
        icon={Trophy}
        colour="warning"
        text={`Player of the match: ${getName(playerOfTheMatch.playerId)}`}
      />
    ),
  ].filter(Boolean);
  return <ScoreCard teamName={team.name} fixture={fixture} header={header} footer={lines.length > 0 && lines} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
});
