import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { createStylesHook } from '@/theme';
import { HEADING_HEIGHT } from './gridLayout';

interface ColumnHeadingProps {
  /** How far the heading moves down its column to stay in view while the screen scrolls. */
  offset: DerivedValue<number>;
  children?: ReactNode;
}

export function ColumnHeading({ offset, children }: ColumnHeadingProps): ReactElement {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[styles.heading, offsetStyle]}>{children}</Animated.View>;
}

const useStyles = createStylesHook(({ colours }) => ({
  heading: { zIndex: 1, height: HEADING_HEIGHT, justifyContent: 'center', backgroundColor: colours.background },
}));
