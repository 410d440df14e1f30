import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { TeamSwitcher } from './TeamSwitcher';
import { ScreenFrame, Text } from './ui';
import type { ScreenFrameProps } from './ui/ScreenFrame';

interface TabScreenProps extends Pick<ScreenFrameProps, 'isScrollable' | 'children'> {
  title: string;
  /** `IconButton`s at the right of the team switcher. */
  actions?: ReactNode;
  /** A chip at the right of the title. */
  titleAccessory?: ReactNode;
}

/** One of the five tabs, under the team switcher and a large title. */
export function TabScreen({ title, actions, titleAccessory, ...frameProps }: TabScreenProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.switcher}>
          <TeamSwitcher />
        </View>
        {actions}
      </View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="headline" isCompact>
          {title}
        </Text>
        <View style={styles.titleAccessory}>{titleAccessory}</View>
      </View>
    </View>
  );
  return <ScreenFrame header={header} isAboveTabBar {...frameProps} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The negative margin keeps a 44 pt target from making this title sit lower than those of the other tabs.
  titleAccessory: { flex: 1, alignItems: 'flex-end', marginVertical: -5 },
  switcher: { flex: 1, flexDirection: 'row' },
});
