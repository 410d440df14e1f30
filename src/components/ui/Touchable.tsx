import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, motion } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A full-width row only dims: scaling it would expose the card behind it. */
  feedback?: 'scale' | 'dim';
}

/** The base of every control: a minimum touch size and visible feedback while pressed. */
export function Touchable({ style, feedback = 'scale', disabled, ...props }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = feedback === 'dim' || isMotionReduced ? styles.dimmed : styles.scaled;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [styles.base, style, pressed && pressedStyle, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.6 },
  scaled: { opacity: 0.85, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.4 },
});
