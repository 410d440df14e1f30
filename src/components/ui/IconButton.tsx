import type { ReactElement } from 'react';
import { createStylesHook, MIN_TOUCH_SIZE, radius, type ColourName } from '@/theme';
import { Icon, type LucideIcon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `card` suits the screen background, `raised` suits a card. */
  surface?: 'card' | 'raised' | 'none';
  colour?: ColourName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  surface = 'card',
  colour,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.base, styles[surface]]}
    >
      <Icon icon={icon} size={22} colour={colour} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  base: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  card: { backgroundColor: colours.card },
  raised: { backgroundColor: colours.raised },
  none: {},
}));
