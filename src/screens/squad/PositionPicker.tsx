import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { createStylesHook, radius, spacing, useTheme } from '@/theme';
import { POSITIONS, type Position } from '@/types/player';
import { POSITION_LABELS } from '@/utils/labels';

interface PositionPickerProps {
  /** In the order chosen; the first is the preferred position. */
  value: readonly Position[];
  onChange(positions: Position[]): void;
}

export function PositionPicker({ value, onChange }: PositionPickerProps): ReactElement {
  const styles = useStyles();
  const { colours, tints } = useTheme();
  return (
    <View style={styles.row}>
      {POSITIONS.map((position) => {
        const rank = value.indexOf(position) + 1;
        const isSelected = rank > 0;
        return (
          <Touchable
            key={position}
            role="checkbox"
            aria-label={POSITION_LABELS[position]}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? value.filter((other) => other !== position) : [...value, position])}
            style={[styles.option, isSelected && { borderColor: colours[position], backgroundColor: tints[position] }]}
          >
            {rank === 1 && <Icon icon={Star} size={14} colour={position} />}
            {rank > 1 && (
              <Text variant="smallStrong" colour={position} isCompact>
                {rank}
              </Text>
            )}
            <Text variant="figure" colour={isSelected ? position : 'textSecondary'} isCompact>
              {position}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.track,
    backgroundColor: colours.card,
  },
}));
