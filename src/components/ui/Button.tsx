import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, radius, spacing, useTheme, type ColourName } from '@/theme';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Limits the system font scale, for a button inside fixed geometry. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLOURS: Record<ButtonVariant, ColourName> = {
  primary: 'onFill',
  secondary: 'text',
  plain: 'accent',
  danger: 'danger',
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', size = 'regular', icon, isBusy = false, isDisabled, style } = props;
  const styles = useStyles();
  const { colours } = useTheme();
  const colour = LABEL_COLOURS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.base, styles[size], styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colours[colour]} />}
      {!isBusy && icon && <Icon icon={icon} size={size === 'small' ? 16 : 20} colour={colour} />}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'heading'}
        colour={colour}
        align="center"
        isCompact={props.isCompact}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colours, tints }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.md,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  small: { paddingHorizontal: 12, paddingVertical: spacing.xs },
  primary: { backgroundColor: colours.accent },
  secondary: { backgroundColor: colours.raised },
  plain: {},
  danger: { backgroundColor: tints.danger },
  label: { flexShrink: 1 },
}));
