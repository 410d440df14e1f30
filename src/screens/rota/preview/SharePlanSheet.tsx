import MessageCircle from 'lucide-react-native/icons/message-circle';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useAction } from '@/components/hooks/useAction';
import { Icon, ListCard, ListRow, Sheet } from '@/components/ui';
import { formatPlanText } from '@/engine/share/formatPlanText';
import type { SharedPlan } from '@/engine/share/planWording';
import { renderTeamSheet } from '@/engine/share/renderTeamSheet';
import { useServices } from '@/store/core/hooks';
import { formatStoredDate } from '@/utils/dates';

export function SharePlanSheet({ plan, onClose }: { plan: SharedPlan; onClose(): void }): ReactElement {
  const { files } = useServices();
  const share = useAction((send: () => Promise<void>) => {
    onClose();
    return send();
  });

  function shareTeamSheet(): Promise<void> {
    const fileName = `Team sheet ${formatStoredDate(plan.fixture.kickOff, 'YYYY-MM-DD HHmm')}.pdf`;
    return files.sharePdf({ fileName, html: renderTeamSheet(plan) });
  }

  return (
    <Sheet title="Share the plan" subtitle="Ability is never included." onClose={onClose}>
      <ListCard>
        <ListRow
          title="Team sheet"
          subtitle="A one-page PDF to print, for an assistant or a flat battery."
          leading={<Icon icon={Printer} colour="accent" />}
          onPress={() => share.run(shareTeamSheet)}
        />
        <ListRow
          title="Message for parents"
          subtitle="Who starts and who comes on when, as text for the chat."
          leading={<Icon icon={MessageCircle} colour="accent" />}
          onPress={() => share.run(() => files.shareText(formatPlanText(plan)))}
        />
      </ListCard>
    </Sheet>
  );
}
