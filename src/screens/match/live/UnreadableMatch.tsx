import type { ReactElement } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { Button, EmptyState } from '@/components/ui';
import { useAppStore } from '@/store/core/hooks';
import { matchStore } from '@/store/match/matchStore';
import { KICK_OFF_REFUSALS } from '@/store/match/writeMatch';
import { useDiscardMatch } from './useDiscardMatch';

/** A live fixture blocks every other kick-off and cannot be deleted, so one that fails to replay must be discardable. */
export function UnreadableMatch({ fixtureId, retry }: { fixtureId: string; retry(): void }): ReactElement {
  const discardUnreadableMatch = useAppStore(matchStore, (store) => store.discardUnreadableMatch);
  const discardMatch = useDiscardMatch(() => discardUnreadableMatch(fixtureId));
  return (
    <StackScreen title="Match">
      <EmptyState illustration="flag" title="This match can’t be reopened" message={KICK_OFF_REFUSALS.unreadable}>
        <Button label="Retry" onPress={retry} />
        <Button label="Discard this match" variant="danger" onPress={discardMatch} />
      </EmptyState>
    </StackScreen>
  );
}
