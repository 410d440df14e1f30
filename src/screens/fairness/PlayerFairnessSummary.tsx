import type { ReactElement } from 'react';
import { Card, FigureTile, FigureTileRow } from '@/components/ui';
import type { LedgerEntry } from '@/engine/fairness/ledger';
import { formatDeficit, formatShare } from '@/engine/fairness/ledgerLabels';
import type { Season } from '@/types/team';
import { StatusHeadline, type StatusHeadlineProps } from './StatusHeadline';
import { useIsSeasonOver } from './useIsSeasonOver';

function describeEntry(entry: LedgerEntry, isSeasonOver: boolean): StatusHeadlineProps {
  const played = `Played ${entry.minutes} of a possible ${entry.possibleMinutes} min.`;
  if (entry.player.archived)
    return { status: 'archived', title: 'Archived', message: `${played} No longer part of the median.` };
  const deficit = formatDeficit(entry.deficitMinutes);
  if (!entry.isFlagged)
    return { status: 'onTrack', title: 'On track', message: `${played} Against the median: ${deficit}.` };
  return {
    status: 'flagged',
    title: deficit,
    message: isSeasonOver ? played : `${played} The next rota adds extra time.`,
  };
}

interface PlayerFairnessSummaryProps {
  entry: LedgerEntry;
  medianShare: number;
  season: Season;
}

export function PlayerFairnessSummary({ entry, medianShare, season }: PlayerFairnessSummaryProps): ReactElement {
  return (
    <Card variant="raised">
      <StatusHeadline {...describeEntry(entry, useIsSeasonOver(season))} />
      <FigureTileRow>
        <FigureTile label="Share" value={formatShare(entry.share)} colour={entry.isFlagged ? 'warning' : 'text'} />
        <FigureTile label="Team median" value={formatShare(medianShare)} />
      </FigureTileRow>
      <FigureTileRow>
        <FigureTile label="Matches started" value={`${entry.startCount}/${entry.matchCount}`} />
        <FigureTile label="Minutes in goal" value={entry.keeperMinutes} />
      </FigureTileRow>
    </Card>
  );
}
