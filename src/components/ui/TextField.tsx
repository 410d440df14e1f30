import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import { useTheme } from '@/theme';
import { Field, useInputStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Lets react-hook-form focus the first invalid field. */
  inputRef?: Ref<ComponentRef<typeof TextInput>>;
  inputStyle?: StyleProp<TextStyle>;
  /** A sheet moves above the keyboard only for its own kind of input. */
  isInSheet?: boolean;
  /** Shows the input alone, for a table whose row shows the error. `label` still names it for screen readers. */
  isBare?: boolean;
  onBlur?(): void;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, errorMessage, style, inputRef, inputStyle, isInSheet, isBare, onBlur, ...inputProps } = props;
  const styles = useInputStyles();
  const { colours, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const sharedProps: TextInputProps = {
    'aria-label': label,
    placeholderTextColor: colours.textSecondary,
    cursorColor: colours.accent,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: 2,
    ...inputProps,
    onFocus: () => setIsFocused(true),
    onBlur: () => {
      setIsFocused(false);
      onBlur?.();
    },
    style: [
      styles.box,
      styles.text,
      inputProps.multiline ? styles.multiline : styles.singleLine,
      isFocused && styles.focusedBox,
      errorMessage !== undefined && styles.invalidBox,
      inputStyle,
    ],
  };
  const input = isInSheet ? <BottomSheetTextInput {...sharedProps} /> : <TextInput ref={inputRef} {...sharedProps} />;
  if (isBare) return <View style={style}>{input}</View>;
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} style={style}>
      {input}
    </Field>
  );
}
