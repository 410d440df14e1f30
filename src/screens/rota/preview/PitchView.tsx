import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pitch, PitchSlot } from '@/components/Pitch';
import { PITCH_PLAYER_HEIGHT, PitchPlayer } from '@/components/PitchPlayer';
import { Chip, ChipGroup, Section, Text, Touchable } from '@/components/ui';
import { getFormation, getMarkerWidthShare } from '@/engine/formations';
import { isAvailableThroughout } from '@/engine/rota/availability';
import { findAssignment } from '@/engine/rota/changes';
import { formatChangeMinute } from '@/engine/share/planWording';
import { PITCH_COLOURS, radius, spacing } from '@/theme';
import { POSITION_LABELS } from '@/utils/labels';
import type { RotaViewProps } from './RotaViewProps';
import { pressPlayer, type SwappableSegment } from './useSwapActions';

const PITCH_HEIGHT = 310;

type LineupProps = Pick<RotaViewProps, 'plan' | 'getName'> & { target: SwappableSegment };

function ArrivalBadge(): ReactElement {
  return (
    <View style={styles.badge}>
      <ArrowUp size={12} strokeWidth={3} color={PITCH_COLOURS.success} />
    </View>
  );
}

function Lineup({ plan, getName, target }: LineupProps): ReactElement {
  const [pitchWidth, setPitchWidth] = useState(0);
  const formation = getFormation(plan.fixture.formationId);
  const previousLineup = plan.segments[Math.max(0, target.segmentIndex - 1)].assignments;
  return (
    <View onLayout={(event) => setPitchWidth(event.nativeEvent.layout.width)}>
      <Pitch markerHeight={PITCH_PLAYER_HEIGHT} style={styles.pitch}>
        {formation.slots.map(({ x, y, position }, slotIndex) => {
          const assignment = target.segment.assignments.find((candidate) => candidate.slotIndex === slotIndex);
          const player = plan.players.find(({ id }) => id === assignment?.playerId);
          if (!player) return null;
          const isComingOn = !findAssignment(previousLineup, player.id);
          const isSelected = player.id === target.selectedPlayerId;
          const width = pitchWidth * getMarkerWidthShare(formation, slotIndex);
          return (
            <PitchSlot key={slotIndex} x={x} y={y} width={width} height={PITCH_PLAYER_HEIGHT}>
              <Touchable
                aria-label={`${getName(player.id)}, ${POSITION_LABELS[position]}${isComingOn ? ', coming on' : ''}`}
                aria-selected={isSelected}
                onPress={() => pressPlayer(target, player.id)}
                style={styles.marker}
              >
                <PitchPlayer
                  player={player}
                  shortName={getName(player.id)}
                  position={position}
                  isSelected={isSelected}
                  badge={isComingOn && <ArrivalBadge />}
                />
              </Touchable>
            </PitchSlot>
          );
        })}
      </Pitch>
    </View>
  );
}

function Bench({ plan, getName, target }: LineupProps): ReactElement {
  const { segment } = target;
  const benchPlayers = plan.input.players.filter(
    (player) => !findAssignment(segment.assignments, player.id) && isAvailableThroughout(player, segment),
  );
  return (
    <Section title={`Bench, ${segment.startMinute}–${segment.endMinute} min`}>
      <View style={styles.bench}>
        {benchPlayers.map(({ id }) => (
          <Chip
            key={id}
            role="button"
            label={getName(id)}
            aria-label={`${getName(id)}, bench`}
            isSelected={id === target.selectedPlayerId}
            onPress={() => pressPlayer(target, id)}
          />
        ))}
        {benchPlayers.length === 0 && <Text colour="textSecondary">Nobody is on the bench.</Text>}
      </View>
    </Section>
  );
}

export function PitchView({ plan, getName, selectedCell, actions }: RotaViewProps): ReactElement {
  const [chosenIndex, setChosenIndex] = useState(0);
  // A new rota may have fewer segments than the one that it replaces.
  const segmentIndex = Math.min(chosenIndex, plan.segments.length - 1);
  const target = {
    segment: plan.segments[segmentIndex],
    segmentIndex,
    selectedPlayerId: selectedCell?.playerId ?? null,
    actions,
  };
  const options = plan.segments.map(({ startMinute }, index) => ({
    value: index,
    label: index === 0 ? 'Kick-off' : formatChangeMinute(plan.fixture, startMinute),
  }));

  function showSegment(index: number): void {
    actions?.selectCell(null);
    setChosenIndex(index);
  }

  return (
    <View style={styles.view}>
      <ChipGroup
        label="Time in the match"
        layout="scroll"
        options={options}
        value={segmentIndex}
        onChange={showSegment}
      />
      <Lineup plan={plan} getName={getName} target={target} />
      <Bench plan={plan} getName={getName} target={target} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: 12 },
  pitch: { height: PITCH_HEIGHT },
  marker: { alignSelf: 'stretch' },
  badge: { padding: 3, borderRadius: radius.round, backgroundColor: PITCH_COLOURS.onMarker },
  bench: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: -spacing.xs },
});
