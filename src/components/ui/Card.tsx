import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook, radius, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** `highlighted` marks the one card that holds the screen's next action. */
  variant?: 'plain' | 'raised' | 'highlighted';
}

export function Card({ variant = 'plain', style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.padded, styles[variant], style]} />;
}

function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualised list, drawn so that the rows together look like a `ListCard`. */
export function ListCardItem({ index, itemCount, children }: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.firstItem, index === itemCount - 1 && styles.lastItem]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colours, scheme }) => {
  const raisedColour = scheme === 'dark' ? colours.raised : colours.card;
  return {
    surface: { backgroundColor: colours.card, borderRadius: radius.md },
    padded: { padding: spacing.md, gap: spacing.sm },
    plain: {},
    raised: { backgroundColor: raisedColour },
    highlighted: { backgroundColor: raisedColour, borderWidth: 1, borderColor: colours.accent },
    divider: { height: 1, marginLeft: spacing.md, backgroundColor: colours.border },
    item: { backgroundColor: colours.card },
    firstItem: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
    lastItem: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  };
});
