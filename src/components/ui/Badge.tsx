import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '@/theme';
import { Text } from './Text';

/** Without a `tone` the badge is neutral. */
export function Badge({ label, tone }: { label: string; tone?: Tone }): ReactElement {
  const { colours, tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tone ? tints[tone] : colours.track }]}>
      <Text variant="smallStrong" colour={tone ?? 'text'} numberOfLines={1} isCompact>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.sm },
});
