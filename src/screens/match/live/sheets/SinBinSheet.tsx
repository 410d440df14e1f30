import { useState, type ReactElement } from 'react';
import { Button, ListCard, ListRow, Sheet, Stepper } from '@/components/ui';
import type { MatchProps } from '../useMatchControls';

export const DEFAULT_SIN_BIN_MINUTES = 8;
const MAX_SIN_BIN_MINUTES = 20;

interface SinBinLengthProps {
  minuteCount: number;
  onChange(minuteCount: number): void;
}

export function SinBinLength({ minuteCount, onChange }: SinBinLengthProps): ReactElement {
  const stepper = (
    <Stepper label="sin bin minutes" value={minuteCount} min={1} max={MAX_SIN_BIN_MINUTES} onChange={onChange} />
  );
  return (
    <ListCard>
      <ListRow title="Minutes off" subtitle="No replacement" trailing={stepper} />
    </ListCard>
  );
}

export function SinBinSheet({ match, controls, playerId }: MatchProps & { playerId: string }): ReactElement {
  const [minuteCount, setMinuteCount] = useState(DEFAULT_SIN_BIN_MINUTES);
  return (
    <Sheet
      title={`Sin bin for ${match.getName(playerId)}`}
      subtitle="You’ll get an alert when they can go back on."
      onClose={controls.closeSheet}
    >
      <SinBinLength minuteCount={minuteCount} onChange={setMinuteCount} />
      <Button label="Start sin bin" onPress={() => controls.performAction({ type: 'sinBin', playerId, minuteCount })} />
    </Sheet>
  );
}
