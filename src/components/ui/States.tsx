import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, spacing } from '@/theme';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Illustration name={illustration} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text colour="textSecondary" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface PendingStateProps {
  errorMessage: string | null;
  retry(): void;
}

/** Stands in for content that has not loaded: a skeleton, or the error with a retry. Takes the result of `useLoadOnFocus`. */
export function PendingState({ errorMessage, retry }: PendingStateProps): ReactElement {
  const styles = useStyles();
  if (errorMessage !== null) {
    return (
      <EmptyState illustration="flag" title="This didn’t load" message={errorMessage}>
        <Button label="Retry" onPress={retry} />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <View style={[styles.block, styles.tallBlock]} />
      <View style={styles.block} />
      <View style={styles.block} />
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
  skeleton: { gap: 12 },
  block: { height: 58, borderRadius: radius.md, backgroundColor: colours.card },
  tallBlock: { height: 140 },
}));
