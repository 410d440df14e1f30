import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text, Touchable } from '@/components/ui';
import { getHalfEndMs } from '@/engine/match/matchClock';
import { describeNextChange, getHalfEndName, getPhaseName } from '@/engine/match/matchText';
import type { ShownChange } from '@/engine/match/matchView';
import type { ShownMatch } from '@/store/match/matchStore';
import { createStylesHook, radius, spacing } from '@/theme';
import { ChangeRows } from './ChangeRows';
import { Countdown, CountdownBar } from './MatchTime';
import type { MatchControls, MatchProps } from './useMatchControls';

const CHANGE_ACTION_LABELS = { holdChange: 'Not yet', makeChange: 'Done now', skipChange: 'Skip' } as const;
type ChangeActionType = keyof typeof CHANGE_ACTION_LABELS;

interface ChangeButtonsProps {
  controls: MatchControls;
  changeMinute: number;
  types: readonly ChangeActionType[];
}

export function ChangeButtons({ controls, changeMinute, types }: ChangeButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {types.map((type) => (
        <Button
          key={type}
          label={CHANGE_ACTION_LABELS[type]}
          variant={type === 'makeChange' ? 'primary' : 'secondary'}
          size="small"
          isCompact
          onPress={() => controls.performAction({ type, changeMinute })}
          style={styles.button}
        />
      ))}
    </View>
  );
}

interface ActiveCardProps extends MatchProps, Pick<ChangeButtonsProps, 'types'> {
  title: string;
  shownChange: ShownChange;
}

function ActiveCard({ match, controls, title, shownChange, types }: ActiveCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.card, styles.activeCard]}>
      <View style={styles.header}>
        <Text variant="label" colour="warning" isCompact style={styles.title}>
          {title}
        </Text>
        <ChangeButtons controls={controls} changeMinute={shownChange.minute} types={types} />
      </View>
      <Touchable
        accessibilityHint="Show the whole change"
        feedback="dim"
        onPress={() => controls.openSheet({ type: 'change' })}
        style={styles.activeRows}
      >
        <ChangeRows change={shownChange.change} getName={match.getName} isLimited />
      </Touchable>
    </View>
  );
}

function CountdownContent({ match }: { match: ShownMatch }): ReactNode {
  const styles = useStyles();
  const { state, nextChange, spellStartMs, getName } = match;
  const dueMs = nextChange?.dueMs ?? getHalfEndMs(state);
  const isTimeUp = state.clockMs >= getHalfEndMs(state);
  return (
    <>
      <View style={styles.header}>
        <Text variant="label" colour="textSecondary" isCompact style={styles.title}>
          {nextChange ? describeNextChange(state, nextChange) : getHalfEndName(state)}
        </Text>
        {isTimeUp ? (
          <Text variant="figureLarge" colour="warning" isCompact>
            Time’s up
          </Text>
        ) : (
          <Countdown state={state} dueMs={dueMs} variant="figureLarge" colour="warning" />
        )}
      </View>
      <View style={styles.bar}>
        <CountdownBar state={state} startMs={spellStartMs} dueMs={dueMs} />
      </View>
      {nextChange ? (
        <ChangeRows change={nextChange.change} getName={getName} isLimited />
      ) : (
        <Text colour="textSecondary" isCompact>
          {isTimeUp ? `Tap ${getHalfEndName(state)} when the whistle goes.` : 'No changes to make before then.'}
        </Text>
      )}
    </>
  );
}

/** The countdown with nothing to act on: before kick-off, or with no change left in the half. */
export function CountdownCard({ match }: { match: ShownMatch }): ReactElement {
  return (
    <View style={useStyles().card}>
      <CountdownContent match={match} />
    </View>
  );
}

export function ChangeCard(props: MatchProps): ReactElement {
  const styles = useStyles();
  const { state, heldChange, lastChange, isChangeDue, nextChange } = props.match;
  if (heldChange) {
    const title = `On hold · ${heldChange.minute}′`;
    return <ActiveCard {...props} title={title} shownChange={heldChange} types={['skipChange', 'makeChange']} />;
  }
  if (lastChange && state.phase === 'break') {
    return (
      <ActiveCard {...props} title={`${getPhaseName(state)} change`} shownChange={lastChange} types={['skipChange']} />
    );
  }
  if (lastChange && isChangeDue) {
    const title = `Change now · ${lastChange.minute}′`;
    return <ActiveCard {...props} title={title} shownChange={lastChange} types={['skipChange', 'holdChange']} />;
  }
  if (!nextChange && !lastChange) return <CountdownCard match={props.match} />;
  return (
    <Touchable
      accessibilityHint="Make, hold or skip the change"
      feedback="dim"
      onPress={() => props.controls.openSheet({ type: 'change' })}
      style={styles.card}
    >
      <CountdownContent match={props.match} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colours, scheme }) => ({
  card: {
    paddingHorizontal: 12,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: scheme === 'dark' ? colours.raised : colours.card,
  },
  activeCard: { paddingTop: 6, paddingBottom: 6, borderColor: colours.warning, backgroundColor: colours.card },
  activeRows: { justifyContent: 'center', paddingTop: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  bar: { marginBottom: 6 },
  buttons: { flexDirection: 'row', gap: 6 },
  button: { flexGrow: 1 },
}));
