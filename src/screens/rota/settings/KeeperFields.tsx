import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, Section, SegmentedControl, Text, type Option } from '@/components/ui';
import { listEligibleKeepers, listKeeperIds, NAMED_KEEPER_COUNTS, resolveKeepers } from '@/engine/rota/settings';
import { createNameLookup } from '@/engine/share/planWording';
import type { Player } from '@/types/player';
import type { KeeperMode } from '@/types/rota';
import type { RotaForm } from './formSchema';

const MODE_OPTIONS: readonly Option<KeeperMode>[] = [
  { value: 'single', label: 'One keeper' },
  { value: 'shared', label: 'Two share' },
  { value: 'everyone', label: 'Everyone' },
];

const MODE_HINTS: Record<KeeperMode, string> = {
  single: 'One keeper for the whole match. The others share the outfield time.',
  shared: 'They swap halfway, and both play outfield too.',
  everyone: 'Everyone takes one turn in goal, as far as the changes allow.',
};

const TURN_LABELS = ['1st', '2nd'];

interface KeeperPickerProps {
  players: readonly Player[];
  keeperMode: KeeperMode;
  keeperIds: readonly string[];
  onChange(keeperIds: string[]): void;
}

function getPrompt({ players, keeperMode, keeperIds }: KeeperPickerProps): string {
  if (listKeeperIds(players).length === 0 && keeperIds.length === 0) {
    return `Nobody playing is listed as a keeper. Choose ${keeperMode === 'single' ? 'one' : 'two'}:`;
  }
  if (keeperMode === 'single') return 'Choose your keeper:';
  return keeperIds.length === 0 ? 'Choose who starts in goal, then who takes over:' : 'Choose who takes over in goal:';
}

function KeeperPicker(props: KeeperPickerProps): ReactElement {
  const { players, keeperMode, keeperIds, onChange } = props;
  const keeperCount = NAMED_KEEPER_COUNTS[keeperMode];
  const listedIds = listKeeperIds(players);
  const [isExpanded, setIsExpanded] = useState(false);
  const eligiblePlayers = listEligibleKeepers(players);
  const shownPlayers = eligiblePlayers.filter(
    ({ id }) => isExpanded || listedIds.length < keeperCount || listedIds.includes(id) || keeperIds.includes(id),
  );
  const getName = createNameLookup(players);

  function toggleKeeper(playerId: string): void {
    if (keeperIds.includes(playerId)) onChange(keeperIds.filter((id) => id !== playerId));
    else onChange([...keeperIds.slice(0, keeperCount - 1), playerId]);
  }

  function getLabel(playerId: string): string {
    const turnLabel = keeperMode === 'shared' ? TURN_LABELS[keeperIds.indexOf(playerId)] : undefined;
    return turnLabel ? `${getName(playerId)} · ${turnLabel}` : getName(playerId);
  }

  return (
    <>
      {keeperIds.length < Math.min(keeperCount, eligiblePlayers.length) && (
        <Text variant="captionStrong" colour="warning">
          {getPrompt(props)}
        </Text>
      )}
      <View role="group" aria-label="Who goes in goal" style={styles.chips}>
        {shownPlayers.map(({ id }) => (
          <Chip
            key={id}
            role="checkbox"
            label={getLabel(id)}
            isSelected={keeperIds.includes(id)}
            onPress={() => toggleKeeper(id)}
          />
        ))}
        {shownPlayers.length < eligiblePlayers.length && (
          <Chip role="button" label="Someone else…" onPress={() => setIsExpanded(true)} />
        )}
      </View>
    </>
  );
}

export function KeeperFields({ form, players }: { form: RotaForm; players: readonly Player[] }): ReactElement {
  const { field: mode } = useController({ control: form.control, name: 'keeperMode' });
  const { field: keepers } = useController({ control: form.control, name: 'keeperIds' });

  function changeMode(keeperMode: KeeperMode): void {
    mode.onChange(keeperMode);
    keepers.onChange(resolveKeepers({ keeperMode, keeperIds: keepers.value }, players).keeperIds);
  }

  return (
    <Section title="In goal">
      <SegmentedControl label="In goal" options={MODE_OPTIONS} value={mode.value} onChange={changeMode} />
      <Text variant="caption" colour="textSecondary">
        {MODE_HINTS[mode.value]}
      </Text>
      {mode.value !== 'everyone' && (
        <KeeperPicker players={players} keeperMode={mode.value} keeperIds={keepers.value} onChange={keepers.onChange} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
