import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MoreOptionsProps {
  /** Pass true when an option inside differs from its default, so that it is not hidden from the coach. */
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function MoreOptions({ isInitiallyOpen = false, children }: MoreOptionsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <>
      <Touchable feedback="dim" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Text variant="bodyStrong" colour="accent">
          More options
        </Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} colour="accent" />
      </Touchable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginVertical: -spacing.sm },
});
