import type { ReactElement } from 'react';
import { StackScreen } from '@/components/StackScreen';
import { PendingState } from '@/components/ui';
import type { StackScreenProps } from '@/navigation/routes';
import { ResultForm } from './result/ResultForm';
import { useRecordView } from './useRecordView';

export function EnterResultScreen({ navigation, route }: StackScreenProps<'EnterResult'>): ReactElement {
  const { fixtureId } = route.params;
  const { view, loadResult } = useRecordView(fixtureId);
  if (!view) {
    return (
      <StackScreen title="Enter result">
        <PendingState {...loadResult} />
      </StackScreen>
    );
  }
  return <ResultForm view={view} onSaved={() => navigation.replace('MatchRecord', { fixtureId })} />;
}
