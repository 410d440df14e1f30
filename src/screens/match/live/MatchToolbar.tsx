import Bandage from 'lucide-react-native/icons/bandage';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable, type LucideIcon } from '@/components/ui';
import { canReplan } from '@/engine/match/checkAction';
import { getHalfEndMs, isLastHalf } from '@/engine/match/matchClock';
import { getHalfEndName } from '@/engine/match/matchText';
import { createStylesHook, spacing } from '@/theme';
import { findUnambiguousUndo } from './sheets/UndoSheet';
import type { MatchProps } from './useMatchControls';

interface ToolProps {
  label: string;
  icon: LucideIcon;
  isHighlighted?: boolean;
  onPress(): void;
}

function Tool({ label, icon, isHighlighted, onPress }: ToolProps): ReactElement {
  const colour = isHighlighted ? 'warning' : 'text';
  return (
    <Touchable onPress={onPress} style={useStyles().tool}>
      <Icon icon={icon} colour={colour} />
      <Text variant="smallStrong" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

export function MatchToolbar({ match, controls }: MatchProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { state } = match;
  const isTimeUp = state.clockMs >= getHalfEndMs(state);

  function undoLatest(): void {
    const entry = findUnambiguousUndo(match);
    if (entry) controls.undoAction(entry);
    else controls.openSheet({ type: 'undo' });
  }

  function endHalf(): void {
    if (!isTimeUp || isLastHalf(state)) return controls.openSheet({ type: 'endHalf' });
    controls.performAction({ type: 'endHalf', halfIndex: state.halfIndex, isFullyCredited: true, isMatchOver: false });
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Tool label="Undo" icon={Undo2} onPress={undoLatest} />
      <Tool label="Late arrival" icon={UserPlus} onPress={() => controls.openSheet({ type: 'arrival' })} />
      <Tool label="Injury/off" icon={Bandage} onPress={() => controls.openSheet({ type: 'injury' })} />
      <Tool
        label="Re-plan"
        icon={RefreshCw}
        isHighlighted={state.isOffPlan && canReplan(state)}
        onPress={controls.replan}
      />
      <Tool
        label={state.phase === 'break' ? 'End match' : getHalfEndName(state)}
        icon={Flag}
        isHighlighted={isTimeUp}
        onPress={endHalf}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs, backgroundColor: colours.card },
  tool: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
