import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, IconButton, Text } from '@/components/ui';
import type { Side } from '@/engine/match/record/editEvents';
import { createStylesHook, spacing } from '@/theme';
import type { Fixture } from '@/types/fixture';

interface ScoreControls {
  onAddGoal(side: Side): void;
  onRemoveGoal(side: Side): void;
}

interface ScoreColumnProps {
  side: Side;
  name: string;
  score: number;
  controls?: ScoreControls;
}

function ScoreColumn({ side, name, score, controls }: ScoreColumnProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View accessible aria-label={`${name} ${score}`} aria-live="polite" style={styles.team}>
        <Text variant="figureScore" colour={side === 'ours' ? 'accent' : 'text'} align="center" isCompact>
          {score}
        </Text>
        <Text variant="bodyStrong" align="center" isCompact>
          {name}
        </Text>
      </View>
      {controls && (
        <View style={styles.controls}>
          <IconButton
            icon={Minus}
            label={`Remove a goal for ${name}`}
            surface="raised"
            isDisabled={score === 0}
            onPress={() => controls.onRemoveGoal(side)}
          />
          <IconButton
            icon={Plus}
            label={`Add a goal for ${name}`}
            surface="raised"
            onPress={() => controls.onAddGoal(side)}
          />
        </View>
      )}
    </View>
  );
}

interface ScoreCardProps {
  teamName: string;
  fixture: Fixture;
  header?: ReactNode;
  controls?: ScoreControls;
  /** Shown under a rule, below the score. */
  footer?: ReactNode;
}

export function ScoreCard({ teamName, fixture, header, controls, footer }: ScoreCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant={controls ? 'plain' : 'raised'}>
      {header}
      <View style={styles.score}>
        <Text aria-hidden variant="figureScore" colour="textSecondary" align="center" isCompact style={styles.dash}>
          –
        </Text>
        <ScoreColumn side="ours" name={teamName} score={fixture.ourScore ?? 0} controls={controls} />
        <ScoreColumn side="theirs" name={fixture.opponent} score={fixture.theirScore ?? 0} controls={controls} />
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  score: { flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.sm },
  dash: { position: 'absolute', left: 0, right: 0 },
  column: { flex: 1, gap: 12 },
  team: { flexGrow: 1 },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: 12 },
  footer: { gap: spacing.sm, marginTop: spacing.xs, paddingTop: 12, borderTopWidth: 1, borderColor: colours.track },
}));
