import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { createStylesHook } from '@/theme';

export function MedianLegend(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.marker} />
      <Text variant="caption" colour="textSecondary" isCompact>
        median
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  marker: { width: 2, height: 14, borderRadius: 1, backgroundColor: colours.text },
}));
