import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmationRequest {
  title: string;
  /** Says what will happen or what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const DISCARD_REQUEST: ConfirmationRequest = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks the coach and resolves to true if they confirm. */
export function useRequestConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useRequestConfirmation was called outside ConfirmationProvider');
  return requestConfirmation;
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<(ConfirmationRequest & { resolve(isConfirmed: boolean): void }) | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ ...request, resolve }));
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <Dialog title={pending.title} message={pending.message} onClose={() => resolveRequest(false)}>
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'danger' : 'primary'}
            onPress={() => resolveRequest(true)}
          />
          <Button label={pending.cancelLabel ?? 'Cancel'} variant="secondary" onPress={() => resolveRequest(false)} />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}
