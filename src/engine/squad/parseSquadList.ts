import type { Position } from '@/types/player';
import { isPlausibleName, mergePlayerParts, parsePlayerText, type ParsedPlayer } from './parsePlayerText';
import { isNameHeading, parseDelimitedText, putFirstNameFirst, type ParsedLine } from './parseSquadTable';

const CHAT_PREFIX = /^(?:\[[\d/., :]+(?:[ap]m)?\]|\d+\/\d+\/\d+, \d+:\d+(?: ?[ap]m)? -) [^:]+:/i;
const LIST_MARKER = /^\(?(\d+)[.)]\s*/;
const LABEL = /^([^:,\d]+|[^:,]*\b(?:squad|team)\b[^:,]*):/i;
const REGISTER_NAME = /^[\p{L}'’-]+, [\p{L}'’-]+$/u;
const MIN_REGISTER_LINE_COUNT = 3;

/** Markers that count up from 1 number the lines. Any other run of "7." and "9." gives shirt numbers. */
function removeListNumbering(lines: readonly string[]): string[] {
  const markers = lines.flatMap((line) => LIST_MARKER.exec(line)?.[1] ?? []).map(Number);
  const isNumbering = markers.every((marker, index) => marker === 1 || marker === markers[index - 1] + 1);
  return lines.map((line) => line.replace(LIST_MARKER, isNumbering ? '' : '$1 '));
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

function parseLine(line: string, isOnlyLine: boolean): ParsedPlayer[] {
  const { rows, delimiter } = parseDelimitedText(line);
  const texts = rows.flat().filter(Boolean);
  const cells = texts.map(parsePlayerText);
  const hasDetailCell = cells.some((cell) => cell.name === '');
  const numberCount = cells.filter((cell) => cell.number !== undefined).length;
  const isRecord = !isOnlyLine && (delimiter === '\t' || (hasDetailCell && numberCount <= 1));
  if (isRecord) return [parseRecord(cells)];
  return parseSequence(texts.flatMap((text) => text.split(/(?:^|\s)(?:and|&)\s/)).map(parsePlayerText));
}

/** Splits "Defenders: Ben, Dev" or "Saturday's squad: Ben, Dev" at its label. "Ben: 7" has a name, not a label. */
function splitLabel(line: string): { positions: Position[] | null; rest: string } {
  const [labelText] = LABEL.exec(line) ?? [''];
  const rest = line.slice(labelText.length).trim();
  const { name, positions } = parsePlayerText(labelText);
  const isLabel = labelText !== '' && (rest === '' || !isPlausibleName(name));
  return isLabel ? { positions, rest } : { positions: null, rest: line };
}

/** Parses lines as people write them in a message, or as a spreadsheet without a header gives them. */
export function parseSquadList(lines: readonly string[]): ParsedLine[] {
  const isRegister = lines.length >= MIN_REGISTER_LINE_COUNT && lines.every((line) => REGISTER_NAME.test(line));
  const contents = removeListNumbering(lines.map((line) => line.replace(CHAT_PREFIX, '').trim()));
  let headingPositions: Position[] = [];

  return contents.flatMap((content, index) => {
    if (isNameHeading(content)) return [];
    const label = splitLabel(isRegister ? putFirstNameFirst(content) : content);
    const players = parseLine(label.rest, lines.length === 1);
    // A line of positions alone, such as "Defenders:", heads the lines below it.
    if (players.every(({ name }) => name === '')) {
      headingPositions = label.positions ?? players[0].positions;
      if (headingPositions.length > 0) return [];
    }
    const positions = label.positions ?? headingPositions;
    const isReadable = players.every(({ name }) => isPlausibleName(name));
    const linePlayers = players.map((player) => (player.positions.length > 0 ? player : { ...player, positions }));
    return [{ text: lines[index], players: isReadable ? linePlayers : [] }];
  });
}
