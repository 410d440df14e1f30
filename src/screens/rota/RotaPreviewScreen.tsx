import type { ReactElement } from 'react';
import { StackScreen } from '@/components/StackScreen';
import type { StackScreenProps } from '@/navigation/routes';

export function RotaPreviewScreen({ route }: StackScreenProps<'RotaPreview'>): ReactElement {
  return <StackScreen title={route.name}>{null}</StackScreen>;
}
