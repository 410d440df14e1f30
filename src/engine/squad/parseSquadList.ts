import type { Position } from '@/types/player';
import { ADULT_ROLE_WORD, GROUP_WORD, isPlausibleName } from './isPlausibleName';
import { hasContactAddress, mergePlayerParts, parsePlayerText, type ParsedPlayer } from './parsePlayerText';
import { isHeadingList, parseDelimitedText, putFirstNameFirst, type ParsedLine } from './parseSquadTable';

const CHAT_PREFIX = /^(?:\[[\d/., :]+(?:[ap]m)?\]|\d+\/\d+\/\d+, \d+:\d+(?: ?[ap]m)? -) [^:]+:/i;
const LIST_MARKER = /^\(?(\d+)(?:[.)]|\ufe0f?\u20e3)\s*/;
const LETTER_MARKER = /^\(?[a-z]\)\s*/i;
const LABEL = /^([^:,\d]+|[^:,]*\b(?:squad|team)\b[^:,]*):/i;
const ADULT_LABEL = new RegExp(String.raw`^\W*${ADULT_ROLE_WORD.source}\W*$`, 'i');
const NAME_SEPARATOR = /(?:^|\s)(?:(?:and|[&+/•·])\s|@)/;
const TIME_OF_DAY = /(?:^|\s)\d{1,2}(?:[:.]\d\d|(?:[:.]\d\d)?[ap]m)(?:\s|$)/i;
const NAME_PAIR = /^[\p{L}'’. -]+[,;][\p{L}'’. -]+$/u;
const REGISTER_NAME = /^(?:[^\s,]+, [^,]+|[^,]+, [^\s,]+)$/;
const MIN_PAIR_LINE_COUNT = 3;

/** How the cells of a line are read: as several players, as one player's row, or as "surname, first name". */
type Layout = 'onlyLine' | 'lines' | 'rows' | 'register';

function detectLayout(lines: readonly string[]): Layout {
  if (lines.length === 1) return 'onlyLine';
  if (!lines.every((line) => NAME_PAIR.test(line))) return 'lines';
  // A person types a space after a comma, and a spreadsheet does not.
  if (lines.every((line) => /[,;]\S/.test(line))) return 'rows';
  if (lines.length < MIN_PAIR_LINE_COUNT) return 'lines';
  return lines.every((line) => REGISTER_NAME.test(line)) ? 'register' : 'rows';
}

/** Markers that count up from 1 number the lines. Any other run of "7." and "9." gives shirt numbers. */
function removeListNumbering(lines: readonly string[]): string[] {
  const markers = lines.flatMap((line) => LIST_MARKER.exec(line)?.[1] ?? []).map(Number);
  const isNumbering = markers.every((marker, index) => marker === 1 || marker === markers[index - 1] + 1);
  return lines.map((line) => line.replace(LIST_MARKER, isNumbering ? '' : '$1 ').replace(LETTER_MARKER, ''));
}

function isDetailLine(line: string): boolean {
  const { name, number, positions } = parsePlayerText(line);
  return (
    name === '' && !line.endsWith(':') && !LIST_MARKER.test(line) && (number !== undefined || positions.length > 0)
  );
}

/** A roster copied from a web page puts "#7" and "Defender" on lines under each name, so it ends with such a line. */
function joinDetailLines(lines: readonly string[]): readonly string[] {
  if (isDetailLine(lines[0]) || !isDetailLine(lines[lines.length - 1])) return lines;
  const joinedLines: string[] = [];
  for (const line of lines) joinedLines.push(isDetailLine(line) ? `${joinedLines.pop()} - ${line}` : line);
  return joinedLines;
}

/** Reads a spreadsheet row without a header. Two adjacent one-word cells are a first name and a surname. */
function parseRecord(cells: readonly ParsedPlayer[]): ParsedPlayer {
  const nameIndex = cells.findIndex((cell) => cell.name !== '');
  const words = cells.slice(nameIndex, nameIndex + 2).map((cell) => cell.name);
  const player = mergePlayerParts(cells);
  return words.every((word) => isPlausibleName(word) && !word.includes(' '))
    ? { ...player, name: words.join(' ') }
    : player;
}

/** Reads "Amara, 7, Ben and Chloe": a cell with a name starts a player, and any other cell describes the latest one. */
function parseSequence(cells: readonly ParsedPlayer[]): ParsedPlayer[] {
  const groups: ParsedPlayer[][] = [[]];
  for (const cell of cells) {
    const latestGroup = groups[groups.length - 1];
    if (cell.name !== '' && latestGroup.some(({ name }) => name !== '')) groups.push([cell]);
    else latestGroup.push(cell);
  }
  return groups.map(mergePlayerParts);
}

/** Keeps a remark such as "(parents: Sam and Jo)" from being split into players. */
function removeSeparatorsInBrackets(line: string): string {
  return line.replace(/\([^()]*\)/g, (remark) => remark.replace(/\s*(?:[,;&+/]|\band\b)\s*/g, '/'));
}

/** Returns true for a child and a parent with one phone number, and false for "Amara 07700 900123, Ben 07700 900124". */
function isContactRow(cellTexts: readonly string[]): boolean {
  const namedCells = cellTexts.filter((text) => parsePlayerText(text).name !== '');
  return (
    cellTexts.some(hasContactAddress) && namedCells.length <= 2 && namedCells.filter(hasContactAddress).length <= 1
  );
}

function parseLine(line: string, layout: Layout): ParsedPlayer[] {
  const { rows, delimiter } = parseDelimitedText(removeSeparatorsInBrackets(line));
  const texts = rows.flat().filter(Boolean);
  const cells = texts.map((text) => parsePlayerText(REGISTER_NAME.test(text) ? putFirstNameFirst(text) : text));
  const hasDetailCell = cells.some((cell) => cell.name === '');
  const numberCount = cells.filter((cell) => cell.number !== undefined).length;
  const isRow = layout === 'lines' && (delimiter === '\t' || (hasDetailCell && numberCount <= 1));
  if (isRow || layout === 'rows' || isContactRow(texts)) return [parseRecord(cells)];
  return parseSequence(texts.flatMap((text) => text.split(NAME_SEPARATOR)).map(parsePlayerText));
}

/** Splits "Defenders: Ben, Dev" or "Saturday's squad: Ben, Dev" at its label. "Ben: 7" has a name, not a label. */
function splitLabel(line: string): { positions: Position[] | null; rest: string } {
  const [labelText] = LABEL.exec(line) ?? [''];
  const rest = line.slice(labelText.length).trim();
  const { name, positions } = parsePlayerText(labelText);
  const isGroupName = GROUP_WORD.test(name) || (name === '' && positions.length > 0);
  const hasSeveralNames = rest.split(',').filter((text) => isPlausibleName(parsePlayerText(text).name)).length > 1;
  const isLabel = labelText !== '' && (rest === '' || isGroupName || hasSeveralNames);
  return isLabel ? { positions, rest } : { positions: null, rest: line };
}

/** Returns the indexes of lines such as "Parents: Sam, Jo", and of those from a "Coaches" heading to the next heading. */
function findAdultLines(lines: readonly string[]): Set<number> {
  const indexes = new Set<number>();
  let isUnderAdultHeading = false;
  lines.forEach((line, index) => {
    const [labelText, rest = ''] = line.split(':');
    const hasAdultLabel = ADULT_LABEL.test(labelText);
    const isHeading = line.endsWith(':') || GROUP_WORD.test(labelText) || isDetailLine(labelText);
    if (hasAdultLabel && rest.trim() === '') isUnderAdultHeading = true;
    else if (isHeading) isUnderAdultHeading = false;
    if (hasAdultLabel || isUnderAdultHeading) indexes.add(index);
  });
  return indexes;
}

/** Parses lines as people write them in a message, or as a spreadsheet without a header gives them. */
export function parseSquadList(pastedLines: readonly string[]): ParsedLine[] {
  if (pastedLines.length === 0) return [];
  const lines = joinDetailLines(pastedLines);
  const layout = detectLayout(lines);
  const contents = removeListNumbering(lines.map((line) => line.replace(CHAT_PREFIX, '').trim()));
  const adultLineIndexes = findAdultLines(contents);
  let headingPositions: Position[] = [];

  return contents.flatMap((content, index) => {
    if (isHeadingList(content)) return [];
    if (adultLineIndexes.has(index)) return [{ text: lines[index], players: [] }];
    const label = splitLabel(layout === 'register' ? putFirstNameFirst(content) : content);
    const players = parseLine(label.rest, layout);
    // A line of positions alone, such as "Defenders:", heads the lines below it, up to a heading such as "Subs".
    if (players.every(({ name }) => name === '' || GROUP_WORD.test(name)) && !hasContactAddress(content)) {
      headingPositions = label.positions ?? players[0].positions;
      if (headingPositions.length > 0) return [];
    }
    const positions = label.positions ?? headingPositions;
    const isReadable = !TIME_OF_DAY.test(label.rest) && players.every(({ name }) => isPlausibleName(name));
    const linePlayers = players.map((player) => (player.positions.length > 0 ? player : { ...player, positions }));
    return [{ text: lines[index], players: isReadable ? linePlayers : [] }];
  });
}
