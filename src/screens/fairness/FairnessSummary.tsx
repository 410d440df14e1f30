import type { ReactElement } from 'react';
import { Card, FigureTile, FigureTileRow } from '@/components/ui';
import { countOnTrack, type Ledger } from '@/engine/fairness/ledger';
import { formatShare } from '@/engine/fairness/ledgerLabels';
import { getShortNames } from '@/engine/squad/names';
import type { SeasonFairness } from '@/store/fairness/fairnessStore';
import { formatList } from '@/utils/labels';
import { useIsSeasonOver } from './useIsSeasonOver';
import { StatusHeadline, type StatusHeadlineProps } from './StatusHeadline';

const MAX_NAMED_PLAYER_COUNT = 3;

function describeLedger({ entries }: Ledger, isSeasonOver: boolean): StatusHeadlineProps {
  const shortNames = getShortNames(entries.map((entry) => entry.player));
  const names = entries
    .filter((entry) => entry.isFlagged)
    .map(({ player }) => shortNames.get(player.id) ?? player.name);
  if (names.length === 0) {
    return isSeasonOver
      ? { status: 'onTrack', title: 'A fair season for everyone', message: 'Nobody finished far behind on minutes.' }
      : { status: 'onTrack', title: 'Everyone is on track', message: 'Nobody is falling behind on minutes.' };
  }
  const subject = names.length > MAX_NAMED_PLAYER_COUNT ? `${names.length} players` : formatList(names);
  if (isSeasonOver) {
    return { status: 'flagged', title: `${subject} finished behind on minutes`, message: 'A new season starts level.' };
  }
  const [verb, object] = names.length === 1 ? ['is', subject] : ['are', 'them'];
  return {
    status: 'flagged',
    title: `${subject} ${verb} behind on minutes`,
    message: `The next rota gives ${object} extra time.`,
  };
}

export function FairnessSummary({ ledger, season, matchCount }: SeasonFairness): ReactElement {
  const { onTrackCount, playerCount } = countOnTrack(ledger);
  return (
    <Card variant="raised">
      <StatusHeadline {...describeLedger(ledger, useIsSeasonOver(season))} />
      <FigureTileRow>
        <FigureTile label="Median" value={formatShare(ledger.medianShare)} />
        <FigureTile label={matchCount === 1 ? 'Match' : 'Matches'} value={matchCount} />
        <FigureTile label="On track" value={`${onTrackCount}/${playerCount}`} />
      </FigureTileRow>
    </Card>
  );
}
