import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';
import type { PlayerHistoryEntry } from '@/types/stats';
import { formatStoredDate } from '@/utils/dates';

export function NoteRow({ match, onPress }: { match: PlayerHistoryEntry; onPress(): void }): ReactElement {
  return (
    <Touchable accessibilityHint="Opens the match record" feedback="dim" onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <Text variant="caption" colour="textSecondary">
          {formatStoredDate(match.kickOff, 'ddd D MMM')} · {match.opponent}
        </Text>
        <Text>{match.note}</Text>
      </View>
      <Icon icon={ChevronRight} colour="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: spacing.xxs },
});
