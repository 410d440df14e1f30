import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, TEXT_STYLES, useTheme, type ColourName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  align?: TextStyle['textAlign'];
  /** Limits the system font scale, for text inside fixed geometry. */
  isCompact?: boolean;
}

/** The limit on the system font scale, which `App` provides. A part of the screen that does not scroll provides a lower one. */
export const MaxFontScaleContext = createContext(COMPACT_MAX_FONT_SCALE);

export function Text({
  variant = 'body',
  colour = 'text',
  align = 'left',
  isCompact,
  style,
  ...props
}: TextProps): ReactElement {
  const { colours } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : maxFontScale}
      {...props}
      style={[TEXT_STYLES[variant], { color: colours[colour], textAlign: align, includeFontPadding: false }, style]}
    />
  );
}
