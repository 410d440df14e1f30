import { minBy, sumBy } from 'es-toolkit';
import { getMatchMinutes } from '@/engine/fixtures/fixtureFacts';
import { getRangeMinutes } from '@/engine/rota/availability';
import { findAssignment } from '@/engine/rota/changes';
import { getPlayedMinutes } from '@/engine/rota/summary';
import type { Fixture } from '@/types/fixture';
import type { Position } from '@/types/player';
import type { PlayerMatch } from '@/types/record';
import type { PlannedSegment } from '@/types/rota';

export function applyPlannedMinutes(row: PlayerMatch, plan: readonly PlannedSegment[]): PlayerMatch {
  function getPositionMinutes(position: Position): number {
    return sumBy(plan, (segment) =>
      findAssignment(segment.assignments, row.playerId)?.slotPosition === position ? getRangeMinutes(segment) : 0,
    );
  }
  const startPosition = findAssignment(plan[0].assignments, row.playerId)?.slotPosition ?? null;
  return {
    ...row,
    minutesPlayed: getPlayedMinutes(plan, row.playerId),
    keeperMinutes: getPositionMinutes('GK'),
    defenceMinutes: getPositionMinutes('DEF'),
    midfieldMinutes: getPositionMinutes('MID'),
    forwardMinutes: getPositionMinutes('FWD'),
    started: startPosition !== null,
    startPosition,
  };
}

/**
 * Shares the match's slot minutes in proportion to `possibleMinutes`, apart from `keeperId`, who is in goal for all of
 * theirs. Only a player who never comes off is known to have started.
 */
export function applyEqualShares(
  rows: readonly PlayerMatch[],
  fixture: Fixture,
  keeperId: string | null,
): PlayerMatch[] {
  const matchMinutes = getMatchMinutes(fixture);
  const shares = rows.map((row) => {
    const keeperMinutes = row.playerId === keeperId ? row.possibleMinutes : 0;
    return { ...row, minutesPlayed: keeperMinutes, keeperMinutes };
  });

  let remainingMinutes = fixture.format * matchMinutes - sumBy(shares, (share) => share.minutesPlayed);
  while (remainingMinutes > 0) {
    const candidates = shares.filter((share) => share.minutesPlayed < share.possibleMinutes);
    const lowestShare = minBy(candidates, (share) => share.minutesPlayed / share.possibleMinutes);
    if (!lowestShare) break;
    lowestShare.minutesPlayed += 1;
    remainingMinutes -= 1;
  }

  return shares.map((share) => ({
    ...share,
    started: share.minutesPlayed === matchMinutes,
    startPosition: share.keeperMinutes === matchMinutes ? 'GK' : null,
  }));
}
