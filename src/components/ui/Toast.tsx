import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStylesHook, radius, spacing } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { NOTICE_ICONS, type LabelledAction } from './Notice';
import { Text } from './Text';

interface ToastRequest {
  message: string;
  tone?: keyof typeof NOTICE_ICONS;
  action?: LabelledAction;
  position?: 'top' | 'bottom';
}

/** Clears the tab bar, and a footer with one button. */
const BOTTOM_OFFSET = 88;
const VISIBLE_MILLISECONDS = { short: 2500, long: 5000 };

let screenBottomOffset: number | undefined;

/** Places every later toast `offset` above the bottom edge, for a screen with a tall footer; `undefined` resets it. */
export function setToastBottomOffset(offset: number | undefined): void {
  screenBottomOffset = offset;
}

export function showToast(request: ToastRequest): void {
  const isLong = request.action !== undefined || request.tone === 'danger';
  // The library lifts a toast above the keyboard on iOS only.
  const isBottomCovered = Platform.OS === 'android' && Keyboard.isVisible();
  AccessibilityInfo.announceForAccessibility(request.message);
  Toast.show({
    type: 'message',
    position: isBottomCovered ? 'top' : (request.position ?? 'bottom'),
    visibilityTime: VISIBLE_MILLISECONDS[isLong ? 'long' : 'short'],
    bottomOffset: screenBottomOffset,
    props: request,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ message, tone = 'success', action }: ToastRequest): ReactElement {
  const styles = useStyles();
  function handleAction(): void {
    hideToast();
    action?.onPress();
  }
  return (
    <View role="status" style={styles.card}>
      <Icon icon={NOTICE_ICONS[tone]} colour={tone} />
      <Text variant="bodyStrong" isCompact style={styles.message}>
        {message}
      </Text>
      {action && <Button label={action.label} variant="plain" size="small" isCompact onPress={handleAction} />}
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader could still reach its action.
const TOAST_CONFIG: ToastConfig = { message: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null) };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    marginHorizontal: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.textSecondary,
    backgroundColor: colours.raised,
    boxShadow: `0 6px 20px ${colours.scrim}`,
  },
  message: { flex: 1, paddingVertical: 10, paddingRight: spacing.sm },
}));
