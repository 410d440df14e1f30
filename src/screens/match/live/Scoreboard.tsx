import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text, Touchable } from '@/components/ui';
import { getScore } from '@/engine/match/liveEvents';
import { isHalfInProgress } from '@/engine/match/matchClock';
import { getPeriodName, getPhaseName } from '@/engine/match/matchText';
import { MIN_TOUCH_SIZE, radius, spacing, type ColourName } from '@/theme';
import { ClockText } from './MatchTime';
import { useIsNarrow } from './useIsNarrow';
import type { MatchProps } from './useMatchControls';

function ClockButton({ match: { state }, controls }: MatchProps): ReactElement {
  const isRunning = state.phase === 'running';
  const isBreak = state.phase === 'break';
  const startLabel = isBreak ? `Start ${getPeriodName(state)}` : 'Resume';
  const label = isRunning ? 'Pause' : startLabel;
  const isShortened = useIsNarrow() && isBreak;

  function toggleClock(): void {
    if (isBreak) controls.performAction({ type: 'startHalf', halfIndex: state.halfIndex });
    else controls.performAction({ type: isRunning ? 'pause' : 'resume' });
  }

  return (
    <Button
      label={isShortened ? 'Start' : label}
      accessibilityLabel={label}
      icon={isRunning ? Pause : Play}
      variant={isRunning ? 'secondary' : 'primary'}
      size="small"
      isCompact
      onPress={toggleClock}
      style={styles.clockButton}
    />
  );
}

function TeamScore({ name, score, colour }: { name: string; score: number; colour: ColourName }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${name} ${score}`} style={styles.team}>
      <Text variant="figureScore" colour={colour} maxFontSizeMultiplier={1} style={styles.score}>
        {score}
      </Text>
      <Text variant="caption" colour="textSecondary" numberOfLines={1} isCompact>
        {name}
      </Text>
    </View>
  );
}

export function Scoreboard({ match, controls }: MatchProps): ReactElement {
  const navigation = useNavigation();
  const { state, team, fixture } = match;
  const { ourScore, theirScore } = getScore(state);
  return (
    <View style={styles.board}>
      <TeamScore name={team.name} score={ourScore} colour="accent" />
      <View style={styles.centre}>
        <Touchable
          accessibilityHint="Correct the clock"
          feedback="dim"
          onPress={() => controls.openSheet({ type: isHalfInProgress(state) ? 'clock' : 'menu' })}
          style={styles.clock}
        >
          <Text
            variant="label"
            colour={state.phase === 'running' ? 'textSecondary' : 'warning'}
            isCompact
            style={styles.phase}
          >
            {getPhaseName(state)}
          </Text>
          <ClockText state={state} variant="figureDisplay" />
        </Touchable>
        <ClockButton match={match} controls={controls} />
      </View>
      <TeamScore name={fixture.opponent} score={theirScore} colour="text" />
      <View style={[styles.corner, styles.leftCorner]}>
        <IconButton icon={ChevronLeft} label="Back" surface="none" onPress={() => navigation.goBack()} />
      </View>
      <View style={[styles.corner, styles.rightCorner]}>
        <IconButton icon={Ellipsis} label="More" surface="none" onPress={() => controls.openSheet({ type: 'menu' })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, paddingHorizontal: spacing.sm },
  team: { flex: 1, alignItems: 'center', paddingBottom: spacing.xs },
  // Trims the space for descenders, which digits lack.
  score: { marginBottom: -21 },
  centre: { alignItems: 'center' },
  clock: { alignItems: 'center' },
  phase: { marginBottom: -spacing.xs },
  clockButton: { minWidth: 112, paddingHorizontal: spacing.md, borderRadius: radius.round },
  corner: { position: 'absolute', top: 0, width: MIN_TOUCH_SIZE },
  leftCorner: { left: spacing.xxs },
  rightCorner: { right: spacing.xxs },
});
