import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Read by screen readers, as "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Appended to the figure, such as "′". */
  unit?: string;
  onChange(value: number): void;
}

export function Stepper({ label, value, min, max, step = 1, unit = '', onChange }: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        surface="raised"
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="figureLarge" align="center" aria-live="polite" isCompact style={styles.value}>
        {`${value}${unit}`}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        surface="raised"
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 48 },
});
