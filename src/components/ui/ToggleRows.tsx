import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, spacing } from '@/theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function CheckMark({
  isChecked,
  shape = 'square',
}: {
  isChecked: boolean;
  shape?: 'square' | 'round';
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isChecked && styles.checkedMark]}>
      {isChecked && <Icon icon={Check} size={18} colour="onFill" />}
    </View>
  );
}

/** The whole row is the touch target, so the switch is drawn rather than a second, smaller native control. */
export function SwitchRow({ value, onChange, ...props }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <View style={[styles.thumb, value && styles.activeThumb]} />
    </View>
  );
  return (
    <ListRow {...props} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={indicator} />
  );
}

export function CheckboxRow({ value, onChange, ...props }: ToggleRowProps): ReactElement {
  const indicator = <CheckMark isChecked={value} />;
  return (
    <ListRow {...props} role="checkbox" aria-checked={value} onPress={() => onChange(!value)} trailing={indicator} />
  );
}

interface RadioRowProps extends Omit<ToggleRowProps, 'value' | 'onChange'> {
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({ isSelected, onSelect, ...props }: RadioRowProps): ReactElement {
  const indicator = <CheckMark isChecked={isSelected} shape="round" />;
  return <ListRow {...props} role="radio" aria-checked={isSelected} onPress={onSelect} trailing={indicator} />;
}

const useStyles = createStylesHook(({ colours }) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.textSecondary,
  },
  square: { borderRadius: radius.sm },
  round: { borderRadius: radius.round },
  checkedMark: { borderColor: colours.accent, backgroundColor: colours.accent },
  track: { width: 50, padding: spacing.xs, borderRadius: radius.round, backgroundColor: colours.track },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colours.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colours.textSecondary },
  activeThumb: { backgroundColor: colours.onFill },
}));
