import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_MAX_FONT_SCALE, createStylesHook, spacing } from '@/theme';
import { MaxFontScaleContext } from './Text';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays in view above the keyboard and the home bar; holds the main action. */
  footer?: ReactNode;
  /** Pass false when the content is a virtualised list or fills the screen; give it `screenStyles.content`. */
  isScrollable?: boolean;
  /** The tab bar already clears the home bar. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** Leaves room for a form between the header and a footer that sits on the keyboard. */
const FOOTER_MAX_FONT_SCALE = 1.4;

/** The one wrapper that handles safe areas, the keyboard and scrolling. */
export function ScreenFrame({
  header,
  footer,
  isScrollable = true,
  isAboveTabBar = false,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    // Android draws edge to edge and no longer resizes the window for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.body, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}>
        <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>{header}</MaxFontScaleContext>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[screenStyles.content, styles.stack]}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, 12) }]}>
          <MaxFontScaleContext value={FOOTER_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

export const screenStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});

const useStyles = createStylesHook(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  body: { flex: 1 },
  stack: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: 12, backgroundColor: colours.card },
}));
