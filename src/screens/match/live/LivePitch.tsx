import { maxBy, uniq } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pitch, PitchSlot } from '@/components/Pitch';
import { PITCH_PLAYER_HEIGHT, PitchPlayer, SMALL_PITCH_PLAYER_HEIGHT } from '@/components/PitchPlayer';
import { Text, Touchable } from '@/components/ui';
import { getFormation } from '@/engine/formations';
import { getSlotPosition, isPowerPlay, listOpenSlots } from '@/engine/match/lineup';
import { countEvents } from '@/engine/match/liveEvents';
import type { ShownMatch } from '@/store/match/matchStore';
import { PITCH_COLOURS, radius, spacing } from '@/theme';
import type { Player } from '@/types/player';
import { POSITION_LABELS } from '@/utils/labels';
import { findPlayer, getChangeDirection, getMinutesPlayed } from './matchPlayers';
import { CardMark, ChangeMark } from './PlayerMarks';
import type { MatchControls } from './useMatchControls';

const MAX_MARKER_WIDTH = 104;
const EXTRA_SLOT_X = 0.86;

interface Point {
  x: number;
  y: number;
}

interface SlotProps {
  match: ShownMatch;
  slotIndex: number;
  isSmall: boolean;
}

/** A power play's extra player stands at whichever end of a line leaves the most room. */
function listSlotPoints({ fixture, state }: ShownMatch): Point[] {
  const { slots } = getFormation(fixture.formationId);
  if (!isPowerPlay(state)) return slots;
  const candidates = slots.filter((slot) => slot.position !== 'GK').map(({ y }) => ({ x: EXTRA_SLOT_X, y }));
  return [...slots, maxBy(candidates, (point) => getHorizontalGap(point, slots)) ?? { x: EXTRA_SLOT_X, y: 1 }];
}

/** Returns the distance to the nearest other point on the same line, as a fraction of the pitch's width. */
function getHorizontalGap(point: Point, points: readonly Point[]): number {
  const neighbours = points.filter((other) => other !== point && other.y === point.y);
  return Math.min(1, ...neighbours.map((other) => Math.abs(other.x - point.x)));
}

function getMarkerWidth(point: Point, points: readonly Point[], pitchWidth: number): number {
  const widthFraction = Math.min(getHorizontalGap(point, points), 2 * point.x, 2 - 2 * point.x);
  return Math.min(MAX_MARKER_WIDTH, pitchWidth * widthFraction - spacing.xs);
}

function PlayerMarker({ match, slotIndex, isSmall, player }: SlotProps & { player: Player }): ReactElement {
  const direction = getChangeDirection(match, player.id);
  const isBooked = countEvents(match.state, 'yellow', player.id) > 0;
  return (
    <>
      <PitchPlayer
        player={player}
        shortName={match.getName(player.id)}
        position={getSlotPosition(match.state.setup, slotIndex)}
        isSmall={isSmall}
        badge={direction && <ChangeMark direction={direction} />}
        caption={
          match.state.phase !== 'beforeKickOff' && (
            <Text variant="small" isCompact style={styles.caption}>
              {`${getMinutesPlayed(match, player.id)}′`}
            </Text>
          )
        }
      />
      {isBooked && (
        <View style={styles.booking}>
          <CardMark type="yellow" />
        </View>
      )}
    </>
  );
}

function EmptyMarker({ match: { state }, slotIndex, isSmall }: SlotProps): ReactElement {
  const Glyph = listOpenSlots(state).includes(slotIndex) ? Plus : Ban;
  return (
    <View style={styles.empty}>
      <View style={[styles.emptyDisc, isSmall && styles.smallDisc]}>
        <Glyph size={16} color={PITCH_COLOURS.textSecondary} />
      </View>
      <Text variant="small" isCompact style={styles.caption}>
        {getSlotPosition(state.setup, slotIndex)}
      </Text>
    </View>
  );
}

function SlotMarker({ match, slotIndex, isSmall, controls }: SlotProps & { controls?: MatchControls }): ReactElement {
  const player = findPlayer(match, match.state.lineup[slotIndex]);
  const positionLabel = POSITION_LABELS[getSlotPosition(match.state.setup, slotIndex)];
  const slotProps = { match, slotIndex, isSmall };
  const marker = player ? <PlayerMarker {...slotProps} player={player} /> : <EmptyMarker {...slotProps} />;
  if (!controls) return marker;
  return (
    <Touchable
      aria-label={
        player
          ? `${player.name}, ${positionLabel}, ${getMinutesPlayed(match, player.id)} min`
          : `${positionLabel}, empty`
      }
      onPress={() =>
        controls.openSheet(player ? { type: 'player', playerId: player.id } : { type: 'emptySlot', slotIndex })
      }
      style={styles.target}
    >
      {marker}
    </Touchable>
  );
}

interface LivePitchProps {
  match: ShownMatch;
  /** Omitted before kick-off, when the players cannot be tapped. */
  controls?: MatchControls;
  /** Drawn over the pitch. */
  children?: ReactNode;
}

/** Takes the height that is left over, with smaller markers if need be, but never so little that two lines overlap. */
export function LivePitch({ match, controls, children }: LivePitchProps): ReactElement {
  const pitchWidth = useWindowDimensions().width - 2 * spacing.md;
  const points = listSlotPoints(match);
  const lineCount = uniq(points.map((point) => point.y)).length;
  const [height, setHeight] = useState(Infinity);
  const isSmall = height < lineCount * PITCH_PLAYER_HEIGHT + 2 * spacing.sm;
  const markerHeight = isSmall ? SMALL_PITCH_PLAYER_HEIGHT : PITCH_PLAYER_HEIGHT;
  const minHeight = lineCount * SMALL_PITCH_PLAYER_HEIGHT + 2 * spacing.xs;
  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={[styles.frame, { minHeight }]}>
      <Pitch markerHeight={markerHeight} padding={isSmall ? spacing.xs : spacing.sm} style={styles.pitch}>
        {points.map((point, slotIndex) => (
          <PitchSlot
            key={slotIndex}
            x={point.x}
            y={point.y}
            width={getMarkerWidth(point, points, pitchWidth)}
            height={markerHeight}
          >
            <SlotMarker match={match} slotIndex={slotIndex} isSmall={isSmall} controls={controls} />
          </PitchSlot>
        ))}
      </Pitch>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  pitch: { position: 'absolute', inset: 0 },
  target: { alignSelf: 'stretch' },
  caption: { color: PITCH_COLOURS.textSecondary },
  booking: { position: 'absolute', top: -2, left: '50%', marginLeft: -24 },
  smallDisc: { width: 28, height: 28 },
  empty: { alignItems: 'center' },
  emptyDisc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: PITCH_COLOURS.textSecondary,
  },
});
