import { useState, type ReactElement } from 'react';
import { Button, Notice, SegmentedControl, Sheet } from '@/components/ui';
import { findUnassistedGoal } from '@/engine/match/liveEvents';
import type { ShownMatch } from '@/store/match/matchStore';
import type { LoggedEventType } from '@/types/liveAction';
import { listBenchPlayers, listPitchPlayers, listPlayersWithStatus } from '../matchPlayers';
import type { MatchProps } from '../useMatchControls';
import { PlayerGrid } from './PlayerGrid';
import { DEFAULT_SIN_BIN_MINUTES, SinBinLength } from './SinBinSheet';

const PENALTY_OPTIONS = [
  { value: 'penaltyScored', label: 'Scored' },
  { value: 'penaltyMissed', label: 'Missed' },
] as const;

const CARD_OPTIONS = [
  { value: 'yellow', label: 'Yellow' },
  { value: 'red', label: 'Red' },
  { value: 'sinBin', label: 'Sin bin' },
] as const;

interface EventPlayersProps extends MatchProps {
  eventType: LoggedEventType;
  excludedId?: string | null;
}

/** Those off the pitch are offered too, because a change may have come between the event and the tap. */
function listOffPitchPlayers(match: ShownMatch) {
  return [...listBenchPlayers(match), ...listPlayersWithStatus(match, 'injured', 'sinBin')];
}

function EventPlayers({ match, controls, eventType, excludedId }: EventPlayersProps): ReactElement {
  const logEvent = (playerId: string) => controls.performAction({ type: 'logEvent', eventType, playerId });
  const isOffered = ({ id }: { id: string }) => id !== excludedId;
  return (
    <>
      <PlayerGrid
        match={match}
        title="On the pitch"
        players={listPitchPlayers(match).filter(isOffered)}
        onSelect={logEvent}
      />
      <PlayerGrid
        match={match}
        title="Bench"
        players={listOffPitchPlayers(match).filter(isOffered)}
        onSelect={logEvent}
      />
    </>
  );
}

export function GoalSheet(props: MatchProps): ReactElement {
  const { performAction, closeSheet } = props.controls;
  return (
    <Sheet title="Who scored?" onClose={closeSheet}>
      <Button
        label="Own goal or not sure"
        variant="secondary"
        size="small"
        onPress={() => performAction({ type: 'logEvent', eventType: 'goal', playerId: null })}
      />
      <EventPlayers {...props} eventType="goal" />
    </Sheet>
  );
}

export function AssistSheet(props: MatchProps): ReactElement {
  const { match, controls } = props;
  const goal = findUnassistedGoal(match.state);
  if (!goal) {
    return (
      <Sheet title="Assist" onClose={controls.closeSheet}>
        <Notice tone="accent" message="Log the goal first, then its assist." />
        <Button label="Log a goal" onPress={() => controls.openSheet({ type: 'goal' })} />
      </Sheet>
    );
  }
  const goalName = goal.playerId ? `${match.getName(goal.playerId)}’s goal` : 'The goal';
  return (
    <Sheet title="Who set it up?" subtitle={`${goalName} at ${goal.minute}′`} onClose={controls.closeSheet}>
      <EventPlayers {...props} eventType="assist" excludedId={goal.playerId} />
    </Sheet>
  );
}

export function PenaltySheet(props: MatchProps): ReactElement {
  const [eventType, setEventType] = useState<LoggedEventType>('penaltyScored');
  return (
    <Sheet title="Who took the penalty?" onClose={props.controls.closeSheet}>
      <SegmentedControl label="Outcome" options={PENALTY_OPTIONS} value={eventType} onChange={setEventType} />
      <EventPlayers {...props} eventType={eventType} />
    </Sheet>
  );
}

export function CardSheet(props: MatchProps): ReactElement {
  const { match, controls } = props;
  const [cardType, setCardType] = useState<(typeof CARD_OPTIONS)[number]['value']>('yellow');
  const [minuteCount, setMinuteCount] = useState(DEFAULT_SIN_BIN_MINUTES);
  return (
    <Sheet title="Who got the card?" onClose={controls.closeSheet}>
      <SegmentedControl label="Card" options={CARD_OPTIONS} value={cardType} onChange={setCardType} />
      {cardType === 'sinBin' ? (
        <>
          <SinBinLength minuteCount={minuteCount} onChange={setMinuteCount} />
          <PlayerGrid
            match={match}
            title="On the pitch"
            players={listPitchPlayers(match)}
            onSelect={(playerId) => controls.performAction({ type: 'sinBin', playerId, minuteCount })}
          />
        </>
      ) : (
        <EventPlayers {...props} eventType={cardType} />
      )}
    </Sheet>
  );
}
