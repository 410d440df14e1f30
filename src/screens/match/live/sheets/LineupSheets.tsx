import type { ReactElement } from 'react';
import { Button, Notice, Sheet } from '@/components/ui';
import { getSlotPosition, isPowerPlay, listOpenSlots, listVacantSlots } from '@/engine/match/lineup';
import { rankReplacements } from '@/engine/match/rankReplacements';
import { POSITION_LABELS } from '@/utils/labels';
import { listBenchPlayers, listPitchPlayers } from '../matchPlayers';
import type { MatchProps } from '../useMatchControls';
import { PlayerGrid } from './PlayerGrid';

export function SwapSheet({ match, controls, playerId }: MatchProps & { playerId: string }): ReactElement {
  const { lineup, setup } = match.state;
  const isOnPitch = lineup.includes(playerId);
  const name = match.getName(playerId);
  const movePlayer = (movedId: string, slotIndex: number) =>
    controls.performAction({ type: 'movePlayer', playerId: movedId, slotIndex });
  return (
    <Sheet title={isOnPitch ? `Swap ${name} with…` : `Who comes off for ${name}?`} onClose={controls.closeSheet}>
      {isOnPitch && (
        <PlayerGrid
          match={match}
          title="Bench"
          players={listBenchPlayers(match)}
          onSelect={(otherId) => movePlayer(otherId, lineup.indexOf(playerId))}
        />
      )}
      <PlayerGrid
        match={match}
        title="On the pitch"
        players={listPitchPlayers(match).filter((player) => player.id !== playerId)}
        onSelect={(otherId) => movePlayer(playerId, lineup.indexOf(otherId))}
      />
      {listVacantSlots(match.state).map((slotIndex) => (
        <Button
          key={slotIndex}
          label={`Empty place: ${POSITION_LABELS[getSlotPosition(setup, slotIndex)]}`}
          variant="secondary"
          size="small"
          onPress={() => movePlayer(playerId, slotIndex)}
        />
      ))}
    </Sheet>
  );
}

/** A slot that a card has closed can only be filled by moving a player who is already on. */
export function EmptySlotSheet({ match, controls, slotIndex }: MatchProps & { slotIndex: number }): ReactElement {
  const position = getSlotPosition(match.state.setup, slotIndex);
  const isOpen = listOpenSlots(match.state).includes(slotIndex);
  const movePlayer = (playerId: string) => controls.performAction({ type: 'movePlayer', playerId, slotIndex });
  return (
    <Sheet
      title={
        position === 'GK' ? 'Who goes in goal?' : `Who takes the ${POSITION_LABELS[position].toLowerCase()} place?`
      }
      subtitle={isOpen ? undefined : 'You stay a player short. To use a substitute, swap them in afterwards.'}
      onClose={controls.closeSheet}
    >
      {isOpen && (
        <PlayerGrid
          match={match}
          title="Bench"
          players={rankReplacements(match, listBenchPlayers(match), position)}
          onSelect={movePlayer}
        />
      )}
      <PlayerGrid
        match={match}
        title="On the pitch"
        players={rankReplacements(match, listPitchPlayers(match), position)}
        onSelect={movePlayer}
      />
    </Sheet>
  );
}

export function PowerPlaySheet({ match, controls }: MatchProps): ReactElement {
  if (isPowerPlay(match.state)) {
    const endPowerPlay = (playerId: string | null) => controls.performAction({ type: 'powerPlayEnd', playerId });
    return (
      <Sheet title="Who comes off?" subtitle="The power play ends." onClose={controls.closeSheet}>
        <PlayerGrid match={match} title="On the pitch" players={listPitchPlayers(match)} onSelect={endPowerPlay} />
        {listVacantSlots(match.state).length > 0 && (
          <Button
            label="Nobody: we’re already short"
            variant="secondary"
            size="small"
            onPress={() => endPowerPlay(null)}
          />
        )}
      </Sheet>
    );
  }
  const players = rankReplacements(match, listBenchPlayers(match), 'MID');
  return (
    <Sheet
      title="Who’s the extra player?"
      subtitle="You play with one more until you end the power play."
      onClose={controls.closeSheet}
    >
      {players.length === 0 && (
        <Notice tone="warning" message="Nobody is on the bench, so there’s no extra player to send on." />
      )}
      <PlayerGrid
        match={match}
        title="Bench"
        players={players}
        onSelect={(playerId) => controls.performAction({ type: 'powerPlayStart', playerId })}
      />
    </Sheet>
  );
}
