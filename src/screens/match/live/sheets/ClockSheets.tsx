import { useState, type ReactElement } from 'react';
import { Button, ListCard, ListRow, RadioRow, Sheet, Stepper, SwitchRow } from '@/components/ui';
import { getScore } from '@/engine/match/liveEvents';
import {
  formatDuration,
  getHalfEndMs,
  getHalfMinutesPlayed,
  getHalfStartMs,
  isLastHalf,
  MINUTE_MS,
  SECOND_MS,
} from '@/engine/match/matchClock';
import { getPeriodName, getPeriodNoun } from '@/engine/match/matchText';
import { useAppStore } from '@/store/core/hooks';
import { matchStore } from '@/store/match/matchStore';
import { formatCount } from '@/utils/labels';
import type { MatchProps } from '../useMatchControls';

const SECOND_STEP = 10;
const MAX_ADDED_MINUTES = 15;

export function ClockSheet({ match: { state }, controls }: MatchProps): ReactElement {
  const maxMinute = getHalfEndMs(state) / MINUTE_MS + MAX_ADDED_MINUTES;
  const shownMs = useAppStore(matchStore, ({ clockMs }) => Math.min(clockMs, maxMinute * MINUTE_MS));
  const [minute, setMinute] = useState(Math.floor(shownMs / MINUTE_MS));
  const [second, setSecond] = useState(Math.floor((shownMs % MINUTE_MS) / SECOND_MS / SECOND_STEP) * SECOND_STEP);
  const clockMs = minute * MINUTE_MS + second * SECOND_MS;
  return (
    <Sheet title="Correct the clock" subtitle="Changes and alerts follow the new time." onClose={controls.closeSheet}>
      <ListCard>
        <ListRow
          title="Minutes"
          trailing={
            <Stepper
              label="minutes"
              value={minute}
              min={getHalfStartMs(state) / MINUTE_MS}
              max={maxMinute}
              onChange={setMinute}
            />
          }
        />
        <ListRow
          title="Seconds"
          trailing={
            <Stepper
              label="seconds"
              value={second}
              min={0}
              max={60 - SECOND_STEP}
              step={SECOND_STEP}
              onChange={setSecond}
            />
          }
        />
      </ListCard>
      <Button
        label={`Set the clock to ${formatDuration(clockMs)}`}
        onPress={() => controls.performAction({ type: 'correctClock', clockMs })}
      />
    </Sheet>
  );
}

/** Confirms an early end, and the end of the match, which cannot be undone. */
export function EndHalfSheet({ match: { state }, controls }: MatchProps): ReactElement {
  const isBreak = state.phase === 'break';
  const isMatchOverAnyway = isBreak || isLastHalf(state);
  const isEarly = !isBreak && state.clockMs < getHalfEndMs(state);
  const [isFullyCredited, setIsFullyCredited] = useState(false);
  const [isAbandoned, setIsAbandoned] = useState(false);
  const isMatchOver = isMatchOverAnyway || isAbandoned;
  const subject = isMatchOver ? 'match' : getPeriodName(state);
  const { ourScore, theirScore } = getScore(state);
  const remainder = isBreak ? `The ${getPeriodName(state)} won’t be played. ` : '';
  return (
    <Sheet
      title={`End the ${subject}${isEarly || isBreak ? ' early' : ''}?`}
      subtitle={
        isMatchOver
          ? `${remainder}The final score is ${ourScore}–${theirScore}. You can still edit the record afterwards.`
          : 'Choose what counts towards everyone’s minutes.'
      }
      onClose={controls.closeSheet}
    >
      {isEarly && (
        <ListCard>
          <RadioRow
            title={`Count the ${formatCount(getHalfMinutesPlayed(state), 'minute')} played`}
            subtitle="Play really stopped early"
            isSelected={!isFullyCredited}
            onSelect={() => setIsFullyCredited(false)}
          />
          <RadioRow
            title={`Count the full ${getPeriodNoun(state)}`}
            subtitle={`All ${state.setup.halfLength} minutes: the clock was behind`}
            isSelected={isFullyCredited}
            onSelect={() => setIsFullyCredited(true)}
          />
        </ListCard>
      )}
      {!isMatchOverAnyway && (
        <ListCard>
          <SwitchRow
            title="The match is over"
            subtitle="The rest won’t be played"
            value={isAbandoned}
            onChange={setIsAbandoned}
          />
        </ListCard>
      )}
      <Button
        label={`End the ${subject}`}
        onPress={() =>
          controls.performAction({ type: 'endHalf', halfIndex: state.halfIndex, isFullyCredited, isMatchOver })
        }
      />
    </Sheet>
  );
}
