import Papa from 'papaparse';
import { mergePlayerParts, parsePlayerText, type ParsedPlayer } from './parsePlayerText';
import { parsePositions } from './positionWords';

/** One line of pasted text with the players read from it; none if it could not be read. */
export interface ParsedLine {
  text: string;
  players: ParsedPlayer[];
}

const CHILD = String.raw`(?:(?:player|child|member|participant)(?:['’]?s)? ?)`;

/** Each pattern matches a whole heading, so "Parent name" and "Phone number" match none and are never read. */
const HEADING_PATTERNS = {
  name: new RegExp(`^(?:${CHILD}?(?:full ?)?names?|${CHILD})$`),
  firstName: new RegExp(`^${CHILD}?(?:(?:first|given)(?: ?name)?|forename)$`),
  lastName: new RegExp(`^${CHILD}?(?:(?:last|family)(?: ?name)?|surname)$`),
  number: new RegExp(`^${CHILD}?(?:(?:shirt|jersey|squad|kit) ?(?:#|no|num|number)|shirt|jersey|#|no|nr|num|number)$`),
  positions: /^(?:(?:preferred|primary|secondary|main|other) )?(?:pos|positions?|position\(s\)|role)(?: \d)?$/,
};
type Column = keyof typeof HEADING_PATTERNS;

const CSV_OPTIONS: Papa.ParseConfig<string[]> = { delimitersToGuess: ['\t', ';', ',', '|'], skipEmptyLines: 'greedy' };

export function parseDelimitedText(text: string): { rows: string[][]; delimiter: string } {
  const { data, meta } = Papa.parse<string[]>(text, CSV_OPTIONS);
  return { rows: data.map((cells) => cells.map((cell) => cell.trim())), delimiter: meta.delimiter };
}

function isHeading(cell: string, column: Column): boolean {
  return HEADING_PATTERNS[column].test(
    cell
      .toLowerCase()
      .replace(/[\s_.:*]+/g, ' ')
      .trim(),
  );
}

export function isNameHeading(cell: string): boolean {
  return isHeading(cell, 'name') || isHeading(cell, 'firstName');
}

export function isHeaderLine(line: string): boolean {
  const [cells = []] = parseDelimitedText(line).rows;
  return cells.length > 1 && cells.some(isNameHeading);
}

/** Turns a register's "Okafor, Amara" into "Amara Okafor". */
export function putFirstNameFirst(name: string): string {
  return name.split(',').reverse().join(' ');
}

function parseRow(headings: readonly string[], cells: readonly string[]): ParsedLine {
  const getCells = (column: Column): string[] => cells.filter((_, index) => isHeading(headings[index] ?? '', column));
  const [givenName = ''] = [...getCells('firstName'), ...getCells('name').map(putFirstNameFirst)];
  const [lastName = ''] = getCells('lastName');
  const [numberText = ''] = getCells('number');
  const player = mergePlayerParts([
    { ...parsePlayerText(numberText.replace(/[.,]0+$/, '')), name: '' },
    { name: '', positions: parsePositions(getCells('positions').join(' / ')) },
    parsePlayerText(`${givenName} ${lastName}`),
  ]);
  return { text: cells.filter(Boolean).join(', '), players: /\p{L}/u.test(player.name) ? [player] : [] };
}

/** Parses delimited text whose first line is a header. */
export function parseSquadTable(text: string): ParsedLine[] {
  const [headings, ...rows] = parseDelimitedText(text).rows;
  return rows.filter((cells) => cells.join() !== headings.join()).map((cells) => parseRow(headings, cells));
}
