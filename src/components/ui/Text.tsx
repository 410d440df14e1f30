import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, TEXT_STYLES, useTheme, type ColourName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  align?: TextStyle['textAlign'];
  /** Limits the system font scale, for text inside fixed geometry. */
  isCompact?: boolean;
}

const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  colour = 'text',
  align = 'left',
  isCompact,
  style,
  ...props
}: TextProps): ReactElement {
  const { colours } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[TEXT_STYLES[variant], { color: colours[colour], textAlign: align, includeFontPadding: false }, style]}
    />
  );
}
