import type { ReactElement } from 'react';
import { PlayerAvatar } from '@/components/PlayerAvatar';
import type { LedgerEntry } from '@/engine/fairness/ledger';
import { formatDeficit, formatShare } from '@/engine/fairness/ledgerLabels';
import { formatCount } from '@/utils/labels';
import { ShareRow } from './ShareRow';

interface LedgerRowProps {
  entry: LedgerEntry;
  medianShare: number;
  onPress(): void;
}

function listDetails({ minutes, startCount, keeperMinutes }: LedgerEntry): string[] {
  return [
    `${minutes} min`,
    formatCount(startCount, 'start'),
    ...(keeperMinutes > 0 ? [`${keeperMinutes} in goal`] : []),
  ];
}

export function LedgerRow({ entry, medianShare, onPress }: LedgerRowProps): ReactElement {
  const { player, isFlagged } = entry;
  const status = player.archived ? 'Archived' : formatDeficit(entry.deficitMinutes);
  const details = listDetails(entry);
  const description = [player.name, ...(isFlagged ? ['flagged'] : []), formatShare(entry.share), status, ...details];
  return (
    <ShareRow
      leading={<PlayerAvatar player={player} />}
      title={player.name}
      status={status}
      details={details}
      share={entry.share}
      medianShare={medianShare}
      isFlagged={isFlagged}
      accessibilityLabel={description.join(', ')}
      onPress={onPress}
    />
  );
}
