import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { IconButton, ScreenFrame, Text } from './ui';
import type { ScreenFrameProps } from './ui/ScreenFrame';

interface StackScreenProps extends Pick<ScreenFrameProps, 'footer' | 'isScrollable' | 'children'> {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the right of the header. */
  actions?: ReactNode;
}

/** A screen above the tabs, with a back button. */
export function StackScreen({ title, subtitle, actions, ...frameProps }: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const header = (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" surface="none" onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={1} isCompact>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" colour="textSecondary" numberOfLines={1} isCompact>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
  return <ScreenFrame header={header} {...frameProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, marginLeft: -spacing.sm },
});
