import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Icon, ListCard, Text, type LucideIcon } from '@/components/ui';
import { listChanges, type RotaChange } from '@/engine/rota/changes';
import type { GetPlayerName } from '@/engine/rota/types';
import { formatChangeMinute } from '@/engine/share/planWording';
import { spacing, type ColourName } from '@/theme';
import type { Position } from '@/types/player';
import type { RotaViewProps } from './RotaViewProps';

/** A match at the limits has over 500 substitutions, which would take seconds to draw at once. */
const PAGE_SIZE = 14;

const MOVEMENTS = {
  on: { icon: ArrowUp, colour: 'success' },
  off: { icon: ArrowDown, colour: 'danger' },
  moves: { icon: ArrowLeftRight, colour: 'textSecondary' },
} as const satisfies Record<string, { icon: LucideIcon; colour: ColourName }>;

function Movement({ kind, name }: { kind: keyof typeof MOVEMENTS; name: string | null }): ReactElement {
  if (name === null) return <View style={styles.movement} />;
  return (
    <View accessible aria-label={`${name} ${kind}`} style={styles.movement}>
      <Icon {...MOVEMENTS[kind]} size={16} />
      <Text variant="bodyStrong" numberOfLines={1} isCompact style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

function ChangeLine({ position, children }: { position: Position; children: ReactNode }): ReactElement {
  return (
    <View style={styles.line}>
      {children}
      <View style={styles.position}>
        <Badge label={position} tone={position} />
      </View>
    </View>
  );
}

function ChangeLines({ change, getName }: { change: RotaChange; getName: GetPlayerName }): ReactElement {
  return (
    <>
      {change.substitutions.map(({ onPlayerId, offPlayerId, position }) => (
        <ChangeLine key={onPlayerId ?? offPlayerId} position={position}>
          <Movement kind="on" name={onPlayerId && getName(onPlayerId)} />
          <Movement kind="off" name={offPlayerId && getName(offPlayerId)} />
        </ChangeLine>
      ))}
      {change.moves.map(({ playerId, fromPosition, toPosition }) => (
        <ChangeLine key={playerId} position={toPosition}>
          <Movement kind="moves" name={getName(playerId)} />
          <Text variant="caption" colour="textSecondary" numberOfLines={1} isCompact style={styles.origin}>
            {fromPosition === toPosition ? 'moves across' : `from ${fromPosition}`}
          </Text>
        </ChangeLine>
      ))}
    </>
  );
}

function TimedRow({ time, children }: { time: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="figure" colour="accent" isCompact style={styles.time}>
        {time}
      </Text>
      <View style={styles.lines}>{children}</View>
    </View>
  );
}

export function ChangesView({ plan, getName }: RotaViewProps): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const changes = listChanges(plan.segments);
  return (
    <View style={styles.view}>
      <ListCard>
        <TimedRow time="KO">
          <Text>{plan.segments[0].assignments.map(({ playerId }) => getName(playerId)).join(', ')}</Text>
          {changes.length === 0 && <Text colour="textSecondary">No changes: this team plays the whole match.</Text>}
        </TimedRow>
        {changes.slice(0, shownCount).map((change) => (
          <TimedRow key={change.minute} time={formatChangeMinute(plan.fixture, change.minute)}>
            <ChangeLines change={change} getName={getName} />
          </TimedRow>
        ))}
      </ListCard>
      {changes.length > shownCount && (
        <Button
          label="Show later changes"
          variant="secondary"
          size="small"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: 12 },
  row: { flexDirection: 'row', paddingLeft: spacing.md, paddingRight: 12, paddingVertical: 12 },
  time: { width: 42 },
  lines: { flex: 1, gap: 6, paddingTop: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  movement: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  origin: { flex: 1 },
  position: { minWidth: 46 },
});
