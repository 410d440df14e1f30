import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { spacing } from '@/theme';

const STATUS_ICONS = {
  onTrack: { icon: CircleCheck, colour: 'success' },
  flagged: { icon: Flag, colour: 'warning' },
  archived: { icon: Archive, colour: 'textSecondary' },
} as const;

export interface StatusHeadlineProps {
  status: keyof typeof STATUS_ICONS;
  title: string;
  message: string;
}

/** The opening lines of a summary card. */
export function StatusHeadline({ status, title, message }: StatusHeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <Icon {...STATUS_ICONS[status]} size={26} />
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" colour="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: spacing.xs },
  text: { flex: 1 },
});
