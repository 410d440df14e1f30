import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type LucideIcon } from '@/components/ui';
import { spacing, type ColourName } from '@/theme';

interface IconLineProps {
  icon: LucideIcon;
  colour: ColourName;
  text: string;
}

export function IconLine({ icon, colour, text }: IconLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={18} colour={colour} />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: spacing.sm }, text: { flex: 1 } });
