import CircleDot from 'lucide-react-native/icons/circle-dot';
import Footprints from 'lucide-react-native/icons/footprints';
import Goal from 'lucide-react-native/icons/goal';
import Hand from 'lucide-react-native/icons/hand';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type LucideIcon } from '@/components/ui';
import { getKeeperId } from '@/engine/match/lineup';
import { createStylesHook, radius, spacing } from '@/theme';
import { useIsNarrow } from './useIsNarrow';
import type { MatchProps } from './useMatchControls';

interface EventButtonProps {
  label: string;
  icon?: LucideIcon;
  variant: 'primary' | 'large' | 'small';
  onPress(): void;
}

/** Unlike `Button` it never wraps or grows much with the font scale, because the pitch needs the height. */
function EventButton({ label, icon, variant, onPress }: EventButtonProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isSmall = variant === 'small';
  const colour = variant === 'primary' ? 'onFill' : 'text';
  const hasRoomForIcon = !isSmall || !isNarrow;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, !isSmall && styles.large, variant === 'primary' && styles.primary]}
    >
      {icon && hasRoomForIcon && <Icon icon={icon} size={isSmall ? 16 : 20} colour={colour} />}
      <Text variant={isSmall ? 'captionStrong' : 'heading'} colour={colour} numberOfLines={1} isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

export function EventButtons({ match, controls: { openSheet, performAction } }: MatchProps): ReactElement {
  const styles = useStyles();
  const logGoalAgainst = () => performAction({ type: 'logEvent', eventType: 'goalAgainst', playerId: null });
  const logSave = () => performAction({ type: 'logEvent', eventType: 'save', playerId: getKeeperId(match.state) });
  return (
    <View style={styles.buttons}>
      <View style={styles.row}>
        <EventButton label="Goal" icon={Goal} variant="primary" onPress={() => openSheet({ type: 'goal' })} />
        <EventButton label="Goal against" variant="large" onPress={logGoalAgainst} />
      </View>
      <View style={styles.row}>
        <EventButton label="Save" icon={Hand} variant="small" onPress={logSave} />
        <EventButton label="Penalty" icon={CircleDot} variant="small" onPress={() => openSheet({ type: 'penalty' })} />
        <EventButton
          label="Card"
          icon={RectangleVertical}
          variant="small"
          onPress={() => openSheet({ type: 'card' })}
        />
        <EventButton label="Assist" icon={Footprints} variant="small" onPress={() => openSheet({ type: 'assist' })} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  buttons: { gap: 6, paddingHorizontal: spacing.md, paddingVertical: 6 },
  row: { flexDirection: 'row', gap: 6 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: radius.md,
    backgroundColor: colours.raised,
  },
  large: { minHeight: 50, gap: spacing.sm },
  primary: { backgroundColor: colours.accent },
}));
