import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type LucideIcon } from '@/components/ui';
import { createStylesHook } from '@/theme';

/** An icon on a tile the size of a team crest, so that the rows of every settings list line up. */
export function RowIcon({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon icon={icon} colour="accent" />
    </View>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: tints.accent,
  },
}));
