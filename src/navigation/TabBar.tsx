import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type LucideIcon } from '@/components/ui';
import { LiveMatchBar } from '@/screens/match/live/LiveMatchBar';
import { createStylesHook, spacing } from '@/theme';

const TAB_ICONS: Record<string, LucideIcon> = {
  Fixtures: CalendarDays,
  Squad: Shirt,
  Stats: ChartColumn,
  Fairness: Scale,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <LiveMatchBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const colour = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <Icon icon={TAB_ICONS[route.name]} size={22} colour={colour} />
              <Text variant="smallStrong" colour={colour} numberOfLines={1} isCompact>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colours.border, backgroundColor: colours.card },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
}));
