import { compact } from 'es-toolkit';
import type { MatchRecord } from '@/engine/match/record/MatchRecord';
import { listCleanSheetKeeperIds, listScorers } from '@/engine/match/record/recordText';
import type { GetPlayerName } from '@/engine/rota/types';
import { formatStoredDate } from '@/utils/dates';
import { COMPETITION_LABELS, formatList, formatScore, joinFacts } from '@/utils/labels';

interface MatchSummaryOptions {
  teamName: string;
  getName: GetPlayerName;
  /** Scorers and clean sheets reveal the score, so they are included only with it. */
  isScoreIncluded: boolean;
}

function listResultLines(record: MatchRecord, getName: GetPlayerName): string[] {
  const scorers = listScorers(record.events, getName);
  const keeperNames = listCleanSheetKeeperIds(record).map(getName);
  return compact([
    scorers.length > 0 && `Goals: ${scorers.join(', ')}`,
    keeperNames.length > 0 && `Clean sheet: ${formatList(keeperNames)}`,
  ]);
}

/** Returns a message for the parents' chat. It never holds ability, ratings, notes, cards or injuries. */
export function formatMatchSummary(record: MatchRecord, options: MatchSummaryOptions): string {
  const { teamName, getName, isScoreIncluded } = options;
  const { fixture, playerMatches } = record;
  const separator = isScoreIncluded ? formatScore(fixture) : 'v';
  const details = [
    formatStoredDate(fixture.kickOff, 'ddd D MMM YYYY'),
    COMPETITION_LABELS[fixture.competition],
    fixture.venue,
  ];
  const awardLines = playerMatches
    .filter((row) => row.potm)
    .map((row) => `Player of the match: ${getName(row.playerId)}`);
  const minuteLines = playerMatches
    .filter((row) => row.minutesPlayed > 0)
    .map((row) => `${getName(row.playerId)}: ${row.minutesPlayed} min`);
  const paragraphs = [
    [`${teamName} ${separator} ${fixture.opponent}`, joinFacts(details)],
    [...(isScoreIncluded ? listResultLines(record, getName) : []), ...awardLines],
    minuteLines.length > 0 ? ['Minutes played', ...minuteLines] : [],
  ];
  return compact(paragraphs.map((lines) => lines.join('\n'))).join('\n\n');
}
