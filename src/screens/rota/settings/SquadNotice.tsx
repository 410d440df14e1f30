import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { getSquadStatus } from '@/engine/rota/settings';
import type { RotaInput } from '@/engine/rota/types';
import { formatCount, getFormatLabel } from '@/utils/labels';

/** Explains a squad with no bench; renders nothing for one that has. */
export function SquadNotice({ input: { players, slots } }: { input: RotaInput }): ReactElement | null {
  const status = getSquadStatus(players.length, slots.length);
  const squad = `${formatCount(players.length, 'player')} for ${getFormatLabel(slots.length)}`;
  if (status === 'short') {
    return (
      <Notice
        tone="warning"
        title={`You’re ${formatCount(slots.length - players.length, 'player')} short`}
        message={`With ${squad} you can still play: nobody comes off, and the gap is left furthest forward.`}
      />
    );
  }
  if (status === 'exact') {
    return (
      <Notice
        tone="accent"
        title="No subs today"
        message={`With ${squad} nobody comes off and there are no alerts. Keepers and positions change only at a break.`}
      />
    );
  }
  return null;
}
