import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColourName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  title: string;
  titleColour?: ColourName;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed; pass null for nothing. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColour,
  subtitle,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" colour={titleColour} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" colour="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} colour="textSecondary" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} feedback="dim" onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 58,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
