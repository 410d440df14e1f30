import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, motion, radius, spacing, ThemeContext, useTheme } from '@/theme';
import { DISCARD_REQUEST, useRequestConfirmation } from './ConfirmationProvider';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called when the coach dismisses the sheet. The owner closes it by no longer rendering it. */
  onClose(): void;
  /** Makes the close button and Android's back button ask first. A swipe or a tap outside then does nothing. */
  hasUnsavedChanges?: boolean;
  /** Rendered through a portal: keep the state of a text input inside a child component, or its cursor jumps. */
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: motion.base };
const BACKDROP_APPEARANCE = { appearsOnIndex: 0, disappearsOnIndex: -1, opacity: 0.65 };

function DismissingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_APPEARANCE} accessibilityLabel="Dismiss" />;
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_APPEARANCE} pressBehavior="none" accessible={false} />;
}

// The library's background and handle each announce themselves to a screen reader as a slider.
function SilentBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, layerStyles.background]} />;
}

function SilentHandle(props: BottomSheetHandleProps): ReactElement {
  return <BottomSheetHandle {...props} accessible={false} accessibilityRole="none" accessibilityLabel="" />;
}

/** VoiceOver skips only the siblings of a modal view, and this one is the sibling of the navigator. */
function ModalContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={layerStyles.container}>
      {children}
    </View>
  );
}

/** A bottom sheet that is open while it is rendered and its screen has focus. */
export function Sheet(props: SheetProps): ReactElement | null {
  // A sheet is drawn above the whole stack, so it would cover the screen that a tapped alert opens.
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ title, subtitle, onClose, hasUnsavedChanges = false, children }: SheetProps): ReactElement {
  const styles = useStyles();
  // The portal loses the caller's context, and the live match has its own team's theme.
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const requestConfirmation = useRequestConfirmation();

  const requestClose = useCallback(async () => {
    if (!hasUnsavedChanges || (await requestConfirmation(DISCARD_REQUEST))) onClose();
  }, [hasUnsavedChanges, onClose, requestConfirmation]);

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      // Unmounting alone leaves the sheet in its portal if it has not opened yet, or if the keyboard hides as it closes.
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  // The content outlives this component by the closing animation, when it must neither take a tap nor close a later sheet.
  function isClosing(): boolean {
    return !isMountedRef.current;
  }

  function handleDismiss(): void {
    if (!isClosing()) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      onDismiss={handleDismiss}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={!hasUnsavedChanges}
      backdropComponent={hasUnsavedChanges ? InertBackdrop : DismissingBackdrop}
      containerComponent={ModalContainer}
      backgroundComponent={SilentBackground}
      handleComponent={SilentHandle}
      topInset={insets.top}
      maxDynamicContentSize={windowHeight - insets.top - spacing.lg}
      keyboardBlurBehavior="restore"
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ThemeContext value={theme}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={requestClose}
            onStartShouldSetResponderCapture={isClosing}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" colour="textSecondary">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon={X} label="Close" onPress={requestClose} />
            </View>
            {children}
          </View>
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const layerStyles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: { pointerEvents: 'none' },
});

const useStyles = createStylesHook(({ colours }) => ({
  background: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.background,
  },
  handle: { width: 40, backgroundColor: colours.track },
  content: { gap: 12, paddingHorizontal: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
}));
