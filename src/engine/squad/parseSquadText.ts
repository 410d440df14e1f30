import { UserError } from '@/types/errors';
import { LIMITS } from '@/types/limits';
import type { ParsedPlayer } from './parsePlayerText';
import { parseSquadList } from './parseSquadList';
import { isHeaderLine, parseSquadTable, type ParsedLine } from './parseSquadTable';

export type { ParsedPlayer };

export interface SquadTextResult {
  players: ParsedPlayer[];
  /** The lines that gave no player, as they were pasted. */
  unreadLines: string[];
}

/** Byte order marks, zero-width spaces and direction marks, which chat apps and spreadsheets add to copied text. */
const INVISIBLE_CHARACTERS = /[\ufeff\u200b\u200e\u200f\u202a-\u202e\u2060]/g;

/** Splits "1. Amara 2. Ben" before each marker. */
function splitInlineList(line: string): string[] {
  return /^\s*1[.)]/.test(line) ? line.trim().split(/,?\s+(?=\d+[.)]\s*\p{L})/u) : [line];
}

/** Text copied from a PDF or an email lines its columns up with spaces. */
function replaceAlignmentWithTabs(line: string): string {
  return /[\t,;|]/.test(line) ? line : line.replace(/(\S) {3,}(?=\S)/g, '$1\t');
}

function parseLines(text: string): ParsedLine[] {
  const lines = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .split(/\r\n|[\r\n\u2028]/)
    .filter((line) => /[^\s,;|":=_-]/.test(line))
    .flatMap(splitInlineList)
    .map(replaceAlignmentWithTabs);
  const headerIndex = lines.findIndex(isHeaderLine);
  if (headerIndex < 0) return parseSquadList(lines.map((line) => line.trim()));
  const titleLines = lines.slice(0, headerIndex).map((line) => ({ text: line.trim(), players: [] }));
  return [...titleLines, ...parseSquadTable(lines.slice(headerIndex).join('\n'))];
}

/** Reads a squad pasted from a message or a spreadsheet, and reports the lines that it could not read. */
export function readSquadText(text: string): SquadTextResult {
  if (text.length > LIMITS.pastedTextLength) {
    throw new UserError('You can paste up to 20,000 characters at a time. Remove the columns you don’t need.', 'text');
  }
  const lines = parseLines(text);
  return {
    players: lines.flatMap((line) => line.players),
    unreadLines: lines.filter((line) => line.players.length === 0).map((line) => line.text),
  };
}

export function parseSquadText(text: string): ParsedPlayer[] {
  return readSquadText(text).players;
}
