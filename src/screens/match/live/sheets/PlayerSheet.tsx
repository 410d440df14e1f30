import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Sheet } from '@/components/ui';
import { getRefusal } from '@/engine/match/checkAction';
import { LOGGED_EVENT_LABELS } from '@/engine/match/matchText';
import type { LiveAction } from '@/types/liveAction';
import { POSITION_LABELS } from '@/utils/labels';
import { findPlayer, getPlayerPosition, getStatusText } from '../matchPlayers';
import type { MatchProps } from '../useMatchControls';
import { startInjury } from './AvailabilitySheets';

type PlayerProps = MatchProps & { playerId: string };

interface Choice {
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

const EVENT_TYPES = ['goal', 'assist', 'penaltyScored', 'penaltyMissed', 'yellow', 'red', 'save'] as const;

/** An event that is not possible stays in the list, disabled, so that the others keep their places. */
function listEventChoices({ match, controls, playerId }: PlayerProps): Choice[] {
  const choices = EVENT_TYPES.map((eventType) => {
    const action = { type: 'logEvent', eventType, playerId } as const;
    const isDisabled = getRefusal(match.state, action) !== null;
    return { label: LOGGED_EVENT_LABELS[eventType], isDisabled, onPress: () => controls.performAction(action) };
  });
  return choices.every((choice) => choice.isDisabled) ? [] : choices;
}

/** Lists what can happen to the player now, the most likely first. */
function listChoices(props: PlayerProps): Choice[] {
  const { match, controls, playerId } = props;
  const isOnPitch = match.state.lineup.includes(playerId);
  const isAvailable = match.state.statuses[playerId] === 'available';
  const offerAction = (label: string, action: LiveAction) =>
    getRefusal(match.state, action) === null && { label, onPress: () => controls.performAction(action) };
  const swapChoice = isAvailable && {
    label: isOnPitch ? 'Swap' : 'Bring on',
    onPress: () => controls.openSheet({ type: 'swap', playerId }),
  };
  return compact([
    offerAction('Back from injury', { type: 'injuryReturn', playerId }),
    offerAction('End sin bin now', { type: 'sinBinReturn', playerId }),
    offerAction('Has arrived', { type: 'lateArrival', playerId }),
    !isOnPitch && swapChoice,
    ...listEventChoices(props),
    isOnPitch && { label: 'Sin bin', onPress: () => controls.openSheet({ type: 'sinBin', playerId }) },
    isOnPitch && swapChoice,
    isAvailable && { label: 'Injury/off', onPress: () => startInjury(props, playerId) },
    offerAction('Isn’t here', { type: 'markAbsent', playerId }),
  ]);
}

export function PlayerSheet(props: PlayerProps): ReactElement {
  const { match, controls, playerId } = props;
  const position = getPlayerPosition(match, playerId);
  const choices = listChoices(props);
  return (
    <Sheet
      title={findPlayer(match, playerId)?.name ?? match.getName(playerId)}
      subtitle={`${position ? POSITION_LABELS[position] : 'Bench'} · ${getStatusText(match, playerId)}`}
      onClose={controls.closeSheet}
    >
      {choices.length === 0 && (
        <Notice
          tone="accent"
          message="A player who is sent off takes no further part. If the card was a mistake, tap Undo."
        />
      )}
      <View style={styles.grid}>
        {choices.map((choice, index) => (
          <Button
            key={choice.label}
            {...choice}
            variant={index === 0 ? 'primary' : 'secondary'}
            size="small"
            style={styles.choice}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: { flexBasis: '45%', flexGrow: 1, minHeight: 52 },
});
