import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatStoredDate } from '@/utils/dates';
import { Text } from './ui';

/** The day above the month, at the start of a list row. `date` is a stored date or kick-off. */
export function DateBlock({ date }: { date: string }): ReactElement {
  return (
    <View style={styles.block}>
      <Text variant="figure" isCompact style={styles.dayOfMonth}>
        {formatStoredDate(date, 'D')}
      </Text>
      <Text variant="label" colour="textSecondary" isCompact>
        {formatStoredDate(date, 'MMM')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ block: { minWidth: 36, alignItems: 'center' }, dayOfMonth: { marginBottom: -6 } });
