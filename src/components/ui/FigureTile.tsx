import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, spacing, type ColourName } from '@/theme';
import { Text } from './Text';

interface FigureTileProps {
  value: string | number;
  label: string;
  colour?: ColourName;
}

/** An inset tile for one figure, inside a raised `Card`. */
export function FigureTile({ value, label, colour }: FigureTileProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={useStyles().tile}>
      <Text variant="figureLarge" colour={colour} numberOfLines={1} adjustsFontSizeToFit isCompact>
        {value}
      </Text>
      <Text variant="caption" colour="textSecondary" isCompact>
        {label}
      </Text>
    </View>
  );
}

export function FigureTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStylesHook(({ colours, scheme }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingLeft: 10,
    paddingRight: spacing.xxs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: scheme === 'dark' ? colours.card : colours.background,
  },
}));
