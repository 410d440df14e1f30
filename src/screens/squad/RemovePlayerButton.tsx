import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAction } from '@/components/hooks/useAction';
import { Button, showToast, useRequestConfirmation } from '@/components/ui';
import { useAppStore } from '@/store/core/hooks';
import { squadStore } from '@/store/squad/squadStore';
import type { Player } from '@/types/player';

const REMOVAL_WORDING = {
  delete: {
    verb: 'Delete',
    outcome: 'deleted',
    message: 'Their details and photo go for good, and any rota they’re in will need making again.',
  },
  archive: {
    verb: 'Archive',
    outcome: 'archived',
    message:
      'They’re in your match records, so their stats are kept. They leave the squad and their shirt number is freed. You can restore them in Settings.',
  },
};

export function RemovePlayerButton({ player, onRemoved }: { player: Player; onRemoved(): void }): ReactElement {
  const getPlayerRemoval = useAppStore(squadStore, (state) => state.getPlayerRemoval);
  const removePlayer = useAppStore(squadStore, (state) => state.removePlayer);
  const requestConfirmation = useRequestConfirmation();
  const remove = useAction(async () => {
    const { verb, outcome, message } = REMOVAL_WORDING[await getPlayerRemoval(player.id)];
    const isConfirmed = await requestConfirmation({
      title: `${verb} ${player.name}?`,
      message,
      confirmLabel: verb,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removePlayer(player.id);
    onRemoved();
    showToast({ message: `${player.name} ${outcome}` });
  });
  return <Button label="Delete player" icon={Trash} variant="danger" onPress={remove.run} />;
}
