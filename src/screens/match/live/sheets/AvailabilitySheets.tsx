import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button, Notice, Sheet } from '@/components/ui';
import { listBenchIds } from '@/engine/match/lineup';
import { rankReplacements } from '@/engine/match/rankReplacements';
import { POSITION_LABELS } from '@/utils/labels';
import { getPlayerPosition, listBenchPlayers, listPitchPlayers, listPlayersWithStatus } from '../matchPlayers';
import type { MatchProps } from '../useMatchControls';
import { PlayerGrid } from './PlayerGrid';

/** Asks for the replacement where there can be one, and otherwise records the injury at once. */
export function startInjury({ match: { state }, controls }: MatchProps, playerId: string): void {
  const canReplace = state.lineup.includes(playerId) && listBenchIds(state).length > 0;
  if (canReplace) controls.openSheet({ type: 'replacement', playerId });
  else controls.performAction({ type: 'injury', playerId, replacementId: null });
}

function InjuredPlayers({ match, controls }: MatchProps): ReactElement {
  return (
    <PlayerGrid
      match={match}
      title="Tap when fit to play again"
      players={listPlayersWithStatus(match, 'injured')}
      onSelect={(playerId) => controls.performAction({ type: 'injuryReturn', playerId })}
    />
  );
}

export function InjurySheet(props: MatchProps): ReactElement {
  const { match, controls } = props;
  const selectPlayer = (playerId: string) => startInjury(props, playerId);
  return (
    <Sheet
      title="Who can’t carry on?"
      subtitle="Hurt, unwell or going home. They can come back later."
      onClose={controls.closeSheet}
    >
      <PlayerGrid match={match} title="On the pitch" players={listPitchPlayers(match)} onSelect={selectPlayer} />
      <PlayerGrid match={match} title="Bench" players={listBenchPlayers(match)} onSelect={selectPlayer} />
      <InjuredPlayers {...props} />
    </Sheet>
  );
}

export function ReplacementSheet({ match, controls, playerId }: MatchProps & { playerId: string }): ReactElement {
  const position = getPlayerPosition(match, playerId);
  // A change may take the player off while the sheet is open, and then nobody replaces them.
  const candidates = position ? rankReplacements(match, listBenchPlayers(match), position) : [];
  const recordInjury = (replacementId: string | null) =>
    controls.performAction({ type: 'injury', playerId, replacementId });
  return (
    <Sheet
      title={`Who comes on for ${match.getName(playerId)}?`}
      subtitle={position ? POSITION_LABELS[position] : 'Already on the bench'}
      onClose={controls.closeSheet}
    >
      <PlayerGrid
        match={match}
        title="Suggested"
        players={candidates.slice(0, 1)}
        isHighlighted
        onSelect={recordInjury}
      />
      <PlayerGrid match={match} title="Or choose" players={candidates.slice(1)} onSelect={recordInjury} />
      <Button
        label={position === 'GK' ? 'Move an outfield player into goal' : 'No replacement'}
        variant="secondary"
        size="small"
        onPress={() => recordInjury(null)}
      />
    </Sheet>
  );
}

export function ArrivalSheet(props: MatchProps): ReactElement {
  const { match, controls } = props;
  const navigation = useNavigation();
  const players = [...listPlayersWithStatus(match, 'expected'), ...listPlayersWithStatus(match, undefined)];

  function addPlayer(): void {
    controls.closeSheet();
    navigation.navigate('PlayerForm', { teamId: match.team.id });
  }

  return (
    <Sheet title="Who’s just arrived?" onClose={controls.closeSheet}>
      {players.length === 0 && <Notice tone="success" message="Everyone in the squad is already here." />}
      <PlayerGrid
        match={match}
        title="Not here yet"
        players={players}
        onSelect={(playerId) => controls.performAction({ type: 'lateArrival', playerId })}
      />
      <InjuredPlayers {...props} />
      <Button label="Add a new player" icon={Plus} variant="secondary" size="small" onPress={addPlayer} />
    </Sheet>
  );
}
