import type { ReactElement } from 'react';
import { DateBlock } from '@/components/DateBlock';
import { getMatchShare } from '@/engine/stats/playerHistory';
import type { PlayerHistoryEntry } from '@/types/stats';
import { formatStoredDate } from '@/utils/dates';
import { COMPETITION_LABELS } from '@/utils/labels';
import { ShareRow } from './ShareRow';

interface MatchShareRowProps {
  match: PlayerHistoryEntry;
  medianShare: number | undefined;
  onPress(): void;
}

function describeRole({ started, minutesPlayed }: PlayerHistoryEntry): string {
  if (minutesPlayed === 0) return 'Didn’t play';
  return started ? 'Started' : 'Came on';
}

export function MatchShareRow({ match, medianShare, onPress }: MatchShareRowProps): ReactElement {
  const minutes = `${match.minutesPlayed} of ${match.possibleMinutes} min`;
  const details = [
    COMPETITION_LABELS[match.competition],
    describeRole(match),
    ...(match.keeperMinutes > 0 ? [`${match.keeperMinutes} in goal`] : []),
  ];
  const description = [match.opponent, formatStoredDate(match.kickOff, 'D MMMM'), minutes, ...details];
  return (
    <ShareRow
      leading={<DateBlock date={match.kickOff} />}
      title={match.opponent}
      status={minutes}
      details={details}
      share={getMatchShare(match)}
      medianShare={medianShare}
      accessibilityLabel={description.join(', ')}
      onPress={onPress}
    />
  );
}
