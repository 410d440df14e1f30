import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { createStylesHook, radius, spacing } from '@/theme';

interface MirroredFiguresProps {
  label: string;
  ourValue: number;
  theirValue: number;
}

/** Our figure and our opponents' at either end of a bar that is split between them. */
export function MirroredFigures({ label, ourValue, theirValue }: MirroredFiguresProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${ourValue} for, ${theirValue} against`} style={styles.figures}>
      <Text variant="smallStrong" align="center" isCompact>
        {label}
      </Text>
      <View style={styles.ends}>
        <Text variant="figure" colour="accent" isCompact>
          {ourValue}
        </Text>
        <Text variant="figure" isCompact>
          {theirValue}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.ourBar, { flex: ourValue }]} />
        <View style={[styles.theirBar, { flex: theirValue }]} />
      </View>
      <View style={styles.ends}>
        <Text variant="small" colour="textSecondary" isCompact>
          For
        </Text>
        <Text variant="small" colour="textSecondary" isCompact>
          Against
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  figures: { gap: spacing.xxs },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
  track: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 6,
    marginBottom: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colours.track,
  },
  ourBar: { backgroundColor: colours.accent },
  theirBar: { backgroundColor: colours.textSecondary },
}));
