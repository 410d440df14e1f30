import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '@/components/ui';

export function NoResultState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="pitch"
      title="No result yet"
      message="Play the match or enter its result, and it will be here."
    >
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
