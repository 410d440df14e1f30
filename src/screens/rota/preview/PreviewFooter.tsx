import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { formatChangeMinute } from '@/engine/share/planWording';
import { spacing } from '@/theme';
import type { RotaViewProps } from './RotaViewProps';

interface PreviewFooterProps extends RotaViewProps {
  isGenerating: boolean;
  onTryAnother(): void;
}

export function PreviewFooter({
  plan,
  getName,
  selectedCell,
  actions,
  isGenerating,
  onTryAnother,
}: PreviewFooterProps): ReactElement {
  const navigation = useNavigation();
  const fixtureId = plan.fixture.id;
  const openLiveMatch = () => navigation.navigate('LiveMatch', { fixtureId });

  if (plan.fixture.status === 'live')
    return (
      <Button
        label="Back to the match"
        onPress={() => navigation.navigate('LiveMatch', { fixtureId }, { pop: true })}
      />
    );
  if (plan.status === 'locked') {
    return (
      <Button label="Match record" onPress={() => navigation.navigate('MatchRecord', { fixtureId }, { pop: true })} />
    );
  }
  if (isGenerating) return <Button label="Sharing out the minutes…" isBusy onPress={onTryAnother} />;
  if (selectedCell) {
    const time = formatChangeMinute(plan.fixture, plan.segments[selectedCell.segmentIndex].startMinute);
    return (
      <View style={styles.row}>
        <View aria-live="polite" style={styles.prompt}>
          <Text variant="bodyStrong" numberOfLines={1}>{`Swap ${getName(selectedCell.playerId)}`}</Text>
          <Text variant="caption" colour="textSecondary">{`Tap another player at ${time}`}</Text>
        </View>
        <Button label="Cancel" variant="secondary" onPress={() => actions?.selectCell(null)} />
      </View>
    );
  }
  return (
    <View style={[styles.row, styles.wrapped]}>
      <Button label="Try another" variant="secondary" size="small" onPress={onTryAnother} style={styles.secondary} />
      <Button label="Start match" icon={Play} onPress={openLiveMatch} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  prompt: { flex: 1 },
  secondary: { flexGrow: 1, minHeight: 52 },
  primary: { flexGrow: 4 },
});
