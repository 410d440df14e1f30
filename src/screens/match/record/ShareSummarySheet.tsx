import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useAction } from '@/components/hooks/useAction';
import { Button, Card, ListCard, Sheet, SwitchRow, Text } from '@/components/ui';
import { formatMatchSummary } from '@/engine/share/matchSummary';
import { useServices } from '@/store/core/hooks';
import { RESULTS_WARNING } from '@/utils/labels';
import type { RecordView } from './useRecordView';

export function ShareSummarySheet({ view, onClose }: { view: RecordView; onClose(): void }): ReactElement {
  const { files } = useServices();
  const [isScoreIncluded, setIsScoreIncluded] = useState(false);
  const summary = formatMatchSummary(view.record, { teamName: view.team.name, getName: view.getName, isScoreIncluded });
  const share = useAction(async () => {
    await files.shareText(summary);
    onClose();
  });
  return (
    <Sheet title="Share a summary" subtitle="Ratings and notes are never included." onClose={onClose}>
      <ListCard>
        <SwitchRow
          title="Add the score and scorers"
          subtitle={RESULTS_WARNING}
          value={isScoreIncluded}
          onChange={setIsScoreIncluded}
        />
      </ListCard>
      {/* Above the preview, which a large squad makes taller than the screen. */}
      <Button label="Share as text" icon={Share} isBusy={share.isRunning} onPress={share.run} />
      <Card>
        <Text variant="caption">{summary}</Text>
      </Card>
    </Sheet>
  );
}
