import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColourName } from '@/theme';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  colour?: ColourName;
}

/** Memoised, because each glyph is a tree of SVG components. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, colour = 'text' }: IconProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Glyph size={size} color={colours[colour]} />
    </View>
  );
});

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });
