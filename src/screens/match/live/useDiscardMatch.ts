import { useAction } from '@/components/hooks/useAction';
import { useRequestConfirmation } from '@/components/ui';

/** Returns a tap handler that calls `discardMatch` once the coach has confirmed. */
export function useDiscardMatch(discardMatch: () => Promise<void>): () => void {
  const requestConfirmation = useRequestConfirmation();
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this match?',
      message: 'The clock, the score and everything logged are deleted. The rota stays, ready for kick-off.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardMatch();
  }).run;
}
