import { uniq } from 'es-toolkit';
import { POSITIONS, type Position } from '@/types/player';

const SIDE = String.raw`(?:(?:left|right|cent(?:re|er|ral)|attacking|defensive|holding)[ -]?)?`;

const POSITION_PATTERNS: Record<Position, string> = {
  GK: 'gk|goal ?keepers?|keepers?|goalies?|(?:in )?goal',
  DEF: `${SIDE}(?:defenders?|defen[cs]e|def)|(?:left|right|cent(?:re|er)|full|wing)[ -]?backs?|sweepers?|df|[clr]b|[lr]wb`,
  MID: `${SIDE}(?:midfielders?|midfield|mids?|wingers?)|(?:left|right) wing|mf|[clr]m|c[ad]m|[lr]w`,
  FWD: `${SIDE}(?:forwards?|strikers?)|attackers?|attack|att|up front|fwd?|st|cf`,
};

/** These could also be an initial or a surname, so they count only in a column that is headed as positions. */
const COLUMN_ONLY_PATTERNS: Record<Position, string> = {
  GK: 'g',
  DEF: 'd|backs?',
  MID: 'm|wings?|[ad]m',
  FWD: 'f|s|a',
};

const ANY_POSITION = `(?:${Object.values(POSITION_PATTERNS).join('|')})`;

/** Matches one or more position words, such as "GK" or "def/mid". */
export const POSITION_LIST_PATTERN = String.raw`${ANY_POSITION}(?:(?:\s*[/,&+]\s*|\s+(?:or\s+|and\s+)?)${ANY_POSITION})*`;

const POSITION_WORD_REGEXP = new RegExp(
  String.raw`\b(?:${POSITIONS.map((position) => `(${POSITION_PATTERNS[position]}|${COLUMN_ONLY_PATTERNS[position]})`).join('|')})\b`,
  'gi',
);

/** Returns the positions that `text` names, in its order. `text` holds no player name. */
export function parsePositions(text: string): Position[] {
  // The expression has one capture group per position, in the order of POSITIONS.
  const matches = Array.from(text.matchAll(POSITION_WORD_REGEXP));
  return uniq(matches.map(([, ...groups]) => POSITIONS[groups.findIndex((group) => group !== undefined)]));
}
