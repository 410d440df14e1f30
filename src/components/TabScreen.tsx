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
}

/** One of the five tabs, under the team switcher and a large title. */
export function TabScreen({ title, actions, ...frameProps }: TabScreenProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.switcher}>
          <TeamSwitcher />
        </View>
        {actions}
      </View>
      <Text role="heading" variant="headline" isCompact>
        {title}
      </Text>
    </View>
  );
  return <ScreenFrame header={header} isAboveTabBar {...frameProps} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  switcher: { flex: 1, flexDirection: 'row' },
});
