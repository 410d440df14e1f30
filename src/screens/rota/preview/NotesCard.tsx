import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Notice, Text, Touchable } from '@/components/ui';
import type { RotaOptions } from '@/engine/rota/types';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/labels';
import type { RotaNote } from './useRotaNotes';

/** On a shorter screen, or with larger text, the collapsed card has only the first note's title. */
const MIN_HEIGHT_FOR_MESSAGE = 640;

interface NotesCardProps {
  notes: readonly RotaNote[];
  onApplyFix(settings: Partial<RotaOptions>): void;
}

/** Shows the first note, and the others only on request, so that the grid stays on the first screen. */
export function NotesCard({ notes, onApplyFix }: NotesCardProps): ReactElement | null {
  const { height, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes.length === 0) return null;

  const [firstNote] = notes;
  const otherCount = notes.length - 1;
  const isShortScreen = height / fontScale < MIN_HEIGHT_FOR_MESSAGE;
  const toggle = (isShortScreen || otherCount > 0) && (
    <Touchable
      feedback="dim"
      aria-label={otherCount > 0 ? formatCount(otherCount, 'more note') : 'Whole note'}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.toggle}
    >
      {otherCount > 0 && <Text variant="captionStrong" colour={firstNote.tone} isCompact>{`+${otherCount}`}</Text>}
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} colour={firstNote.tone} />
    </Touchable>
  );
  if (isShortScreen && !isExpanded)
    return <Notice tone={firstNote.tone} message={firstNote.title} accessory={toggle} />;
  return (
    <View style={styles.notes}>
      {(isExpanded ? notes : [firstNote]).map(({ tone, title, message, fix }, index) => (
        <Notice
          key={index}
          tone={tone}
          title={title}
          message={message}
          action={fix && { label: fix.label, onPress: () => onApplyFix(fix.settings) }}
          accessory={index === 0 && toggle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
  // Extends into the notice's padding, so that the touch target takes little room from the text.
  toggle: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    margin: -12,
    marginRight: -spacing.sm,
  },
});
