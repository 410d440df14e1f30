import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useAppStore } from '@/store/core/hooks';
import { alertStore, type AlertState } from '@/store/match/alertStore';
import { createStylesHook, radius, spacing } from '@/theme';
import { useAction } from './hooks/useAction';
import { Icon, Text, Touchable } from './ui';

interface AlertPermissionBannerProps {
  /** True where the screen's own action shows the notification prompt, so that an unanswered one is no problem. */
  isPromptPending?: boolean;
}

function getProblem({ permissions, hasSchedulingFailed }: AlertState, isPromptPending: boolean): string | null {
  if (permissions?.notifications === 'denied' || (permissions?.notifications === 'undetermined' && !isPromptPending)) {
    return 'Notifications are off, so Evenside can only buzz while it’s open. Tap to turn them on.';
  }
  if (permissions?.exactAlarms === false) {
    return 'Pocket alerts may come minutes late. Tap to allow “Alarms & reminders”.';
  }
  return hasSchedulingFailed ? 'Pocket alerts couldn’t be set, so keep Evenside open. Tap to try again.' : null;
}

/** Says why pocket alerts will not work, and opens the setting. Renders nothing when they will. */
export function AlertPermissionBanner({ isPromptPending = false }: AlertPermissionBannerProps): ReactElement | null {
  const styles = useStyles();
  const problem = useAppStore(alertStore, (state) => getProblem(state, isPromptPending));
  const fixPermissions = useAction(useAppStore(alertStore, (state) => state.fixPermissions));
  if (!problem) return null;
  return (
    <Touchable feedback="dim" onPress={() => fixPermissions.run()} style={styles.banner}>
      <Icon icon={BellOff} size={18} colour="warning" />
      <Text variant="smallStrong" isCompact style={styles.text}>
        {problem}
      </Text>
      <Icon icon={ChevronRight} size={18} colour="warning" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: tints.warning,
  },
  text: { flex: 1 },
}));
