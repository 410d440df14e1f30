import type { ReactElement } from 'react';
import { StackScreen } from '@/components/StackScreen';
import type { StackScreenProps } from '@/navigation/routes';

export function LiveMatchScreen({ route }: StackScreenProps<'LiveMatch'>): ReactElement {
  return <StackScreen title={route.name}>{null}</StackScreen>;
}
