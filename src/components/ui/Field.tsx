import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, radius, spacing, TEXT_STYLES } from '@/theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" colour="textSecondary">
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="caption" colour="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" colour="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The box and text that every kind of input shares. */
export const useInputStyles = createStylesHook(({ colours }) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.track,
    backgroundColor: colours.card,
  },
  focusedBox: { borderColor: colours.accent },
  invalidBox: { borderColor: colours.danger },
  text: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: TEXT_STYLES.heading.fontSize, color: colours.text },
  singleLine: { paddingVertical: spacing.sm, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: {
    minHeight: 96,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
