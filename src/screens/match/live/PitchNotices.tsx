import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type LucideIcon } from '@/components/ui';
import { canReplan } from '@/engine/match/checkAction';
import { createStylesHook, radius, spacing } from '@/theme';
import type { MatchProps } from './useMatchControls';

interface CornerNoticeProps {
  side: 'left' | 'right';
  icon: LucideIcon;
  title: string;
  caption: string;
  onPress(): void;
}

function CornerNotice({ side, icon, title, caption, onPress }: CornerNoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${title} ${caption}`} onPress={onPress} style={[styles.notice, styles[side]]}>
      <Icon icon={icon} size={16} colour="warning" />
      <View style={styles.text}>
        <Text variant="smallStrong" numberOfLines={1} isCompact>
          {title}
        </Text>
        <Text variant="smallStrong" colour="warning" numberOfLines={1} isCompact>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

/** These sit in the pitch's corners beside the keeper, so that they take no height from it. */
export function PitchNotices({ match, controls }: MatchProps): ReactElement {
  const { state, underHalfForecasts, getName } = match;
  return (
    <>
      {state.isOffPlan && canReplan(state) && (
        <CornerNotice side="left" icon={RefreshCw} title="Off plan" caption="Re-plan?" onPress={controls.replan} />
      )}
      {underHalfForecasts.length > 0 && (
        <CornerNotice
          side="right"
          icon={TriangleAlert}
          title={
            underHalfForecasts.length === 1
              ? getName(underHalfForecasts[0].playerId)
              : `${underHalfForecasts.length} players`
          }
          caption="under 50%"
          onPress={() => controls.openSheet({ type: 'forecast' })}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  notice: {
    position: 'absolute',
    bottom: spacing.xs,
    maxWidth: '35%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colours.card,
  },
  left: { left: spacing.xs },
  right: { right: spacing.xs },
  text: { flexShrink: 1 },
}));
