import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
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

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({ title, subtitle, onClose, hasUnsavedChanges = false, children }: SheetProps): ReactElement {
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
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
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
