import { mapValues } from 'es-toolkit';
import Papa from 'papaparse';
import { ADULT_ROLE_WORD } from './isPlausibleName';
import { mergePlayerParts, parsePlayerText, type ParsedPlayer } from './parsePlayerText';
import { parsePositions } from './positionWords';

/** One line of pasted text with the players read from it; none if it could not be read. */
export interface ParsedLine {
  text: string;
  players: ParsedPlayer[];
}

const CHILD_WORD = /player|child|kid|pupil|student|athlete|member|participant/;
const CHILD = String.raw`(?:(?:your )?(?:${CHILD_WORD.source})(?:['’]?s)? ?)`;

/** Each pattern matches a whole heading, so "Parent name" and "Phone number" match none and are never read. */
const HEADING_PATTERNS = {
  name: new RegExp(`^(?:${CHILD}?(?:full ?)?names?|(?:name of )?${CHILD})$`),
  firstName: new RegExp(`^${CHILD}?(?:(?:first|given)(?: ?name)?|forename)$`),
  lastName: new RegExp(`^${CHILD}?(?:(?:last|family)(?: ?name)?|surname)$`),
  number: new RegExp(`^${CHILD}?(?:(?:shirt|jersey|squad|kit) ?(?:#|no|num|number)|shirt|jersey|#|no|nr|num|number)$`),
  positions: /^(?:(?:preferred|primary|secondary|main|other) )?(?:pos|positions?|role)(?: \d)?$/,
  role: /^(?:role|type|position)$/,
};
type Column = keyof typeof HEADING_PATTERNS;

const PARENT_HEADING = /^(?:parent|guardian|contact)/i;
const SUMMARY_ROW_NAME = /^(?:grand )?totals?\b/i;

const CSV_OPTIONS: Papa.ParseConfig<string[]> = { delimitersToGuess: ['\t', ';', ',', '|'], skipEmptyLines: 'greedy' };

export function parseDelimitedText(text: string): { rows: string[][]; delimiter: string } {
  const { data, meta } = Papa.parse<string[]>(text, CSV_OPTIONS);
  return { rows: data.map((cells) => cells.map((cell) => cell.trim())), delimiter: meta.delimiter };
}

/** Turns "Shirt_No. (if known)?" into "shirt no". A remark such as "(parent)" stays, so that no pattern matches. */
function normalizeHeading(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/\([^()]*\)/g, (remark) => (/parent|guardian|contact|phone/.test(remark) ? remark : ''))
    .replace(/[\s_.:*?-]+/g, ' ')
    .trim();
}

function isHeading(cell: string, column: Column): boolean {
  return HEADING_PATTERNS[column].test(normalizeHeading(cell));
}

function isNameHeading(cell: string): boolean {
  return isHeading(cell, 'name') || isHeading(cell, 'firstName');
}

/** Returns true for "Name" and for "No Name Position", whose columns are too close together to be told apart. */
export function isHeadingList(line: string): boolean {
  const words = line.split(/\s+/);
  const isKnownWord = (word: string) =>
    Object.values(HEADING_PATTERNS).some((pattern) => pattern.test(normalizeHeading(word)));
  return isNameHeading(line) || (words.some(isNameHeading) && words.every(isKnownWord));
}

export function isHeaderLine(line: string): boolean {
  const [cells = []] = parseDelimitedText(line).rows;
  // A table whose only known names are the parents' still has a header, so that none of its rows is read as a player.
  const hasParentColumn = cells.some((cell) => PARENT_HEADING.test(cell));
  const hasDetailColumn = cells.some((cell) => isHeading(cell, 'number') || isHeading(cell, 'positions'));
  return cells.length > 1 && (cells.some(isNameHeading) || (hasParentColumn && hasDetailColumn));
}

/** Turns a register's "Okafor, Amara" into "Amara Okafor". */
export function putFirstNameFirst(name: string): string {
  return name.split(',').reverse().join(' ');
}

/** Beside a column such as "Child's name", a plain "Name" or "Surname" is the parent's, so its heading is blanked. */
function removeParentHeadings(headings: readonly string[]): string[] {
  const isChildHeading = (heading: string) => CHILD_WORD.test(heading.toLowerCase());
  const hasChildName = headings.some((heading) => isNameHeading(heading) && isChildHeading(heading));
  const hasOtherName = headings.some((heading) => isNameHeading(heading) && !isChildHeading(heading));
  const isParentHeading = (heading: string) =>
    !isChildHeading(heading) && (isNameHeading(heading) || isHeading(heading, 'lastName'));
  return headings.map((heading) => (hasChildName && hasOtherName && isParentHeading(heading) ? '' : heading));
}

function parseRow(columnIndexes: Record<Column, number[]>, cells: readonly string[]): ParsedLine {
  const getCells = (column: Column): string[] => columnIndexes[column].map((index) => cells[index] ?? '');
  const [firstName] = getCells('firstName');
  const [fullName = ''] = getCells('name');
  const [lastName = ''] = getCells('lastName');
  const [numberText = ''] = getCells('number');
  // A sheet can have a full name and a surname, and then the surname is not added again.
  const givenName = firstName || putFirstNameFirst(fullName);
  const name = givenName.endsWith(` ${lastName}`) ? givenName : `${givenName} ${lastName}`;
  const player = mergePlayerParts([
    { ...parsePlayerText(numberText.replace(/[.,]0+$/, '')), name: '' },
    { name: '', positions: parsePositions(getCells('positions').join(' / ')) },
    parsePlayerText(name),
  ]);
  const isAdult = getCells('role').some((role) => ADULT_ROLE_WORD.test(role));
  const isPlayer = /\p{L}/u.test(player.name) && !isAdult && !SUMMARY_ROW_NAME.test(player.name);
  return { text: cells.filter(Boolean).join(', '), players: isPlayer ? [player] : [] };
}

/** Parses delimited text whose first line is a header. */
export function parseSquadTable(text: string): ParsedLine[] {
  const [header, ...rows] = parseDelimitedText(text).rows;
  const headings = removeParentHeadings(header);
  const columnIndexes = mapValues(HEADING_PATTERNS, (_pattern, column) =>
    headings.flatMap((heading, index) => (isHeading(heading, column) ? [index] : [])),
  );
  return rows.filter((cells) => cells.join() !== header.join()).map((cells) => parseRow(columnIndexes, cells));
}
