import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { createStylesHook, radius, spacing } from '@/theme';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  /** Called for Android's back button. */
  onClose(): void;
  /** The buttons, most likely choice first. */
  children: ReactNode;
}

/** A modal question that is open for as long as it is rendered. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} aria-label={title}>
      <ScrollView bounces={false} style={styles.scrim} contentContainerStyle={styles.frame}>
        <View style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text colour="textSecondary" style={styles.message}>
            {message}
          </Text>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  scrim: { backgroundColor: colours.scrim },
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: 20,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  message: { marginBottom: spacing.sm },
}));
