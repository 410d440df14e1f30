import { uniq } from 'es-toolkit';
import type { Position } from '@/types/player';
import { parsePositions, POSITION_LIST_PATTERN } from './positionWords';

export interface ParsedPlayer {
  name: string;
  number?: number;
  positions: Position[];
}

const EMAIL_OR_PHONE = /\S+@\S+|\+?\(?\d(?:[ ()-]{0,2}\d){6,}/g;
const PARENT_DETAILS =
  /(?:^|[\s(])(?:mum|mom|mother|dad|father|parents?|guardian|carer|contact|tel|phone|e-?mail)\b[^)]*/gi;
/** Everything that can be no part of a name or its details: bullets, emoji and chat formatting. */
const DECORATION = /[^\p{L}\p{M}\d\s'’.#/&+:()[\]–—-]|[\ufe0e\ufe0f\u20e3]/gu;
const PART_SEPARATOR = /[:()[\]–—]|(?:^|\s)-+|-+(?:\s|$)|-(?=\d)/;
const SHIRT_NUMBER = /(?:^|\s)(?:(?:no\.?|number|shirt)\s*)?#?\s*(\d{1,3})\.?(?=\s|$)/i;
const ONLY_POSITIONS = new RegExp(`^${POSITION_LIST_PATTERN}$`, 'i');
const TRAILING_POSITIONS = new RegExp(String.raw`[\s-]${POSITION_LIST_PATTERN}$`, 'i');
const LEADING_POSITION = /^(?:GK|DEF|MID|FWD)\s/i;
const NAME = /^\p{L}[\p{L}\p{M}'’. -]*$/u;
const NON_NAME_WORD =
  /\b(?:squad|team|players|roster|line-?up|subs|hi|hello|thanks|please|for|is|are|see you|kick[ -]?off|ko|meet|at|bring|vs?\.? \w+|(?:satur|sun)day \w+)\b/i;
const MAX_NAME_WORD_COUNT = 6;
/** Far longer than any player's details. It bounds the patterns above, whose cost is quadratic in the length. */
const MAX_TEXT_LENGTH = 300;

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function isPlausibleName(text: string): boolean {
  return NAME.test(text) && !NON_NAME_WORD.test(text) && text.split(' ').length <= MAX_NAME_WORD_COUNT;
}

/** Splits "7 Finn GK" into its name, number and positions. `name` is the remaining text, which may be empty. */
function parsePart(part: string): ParsedPlayer {
  const numberMatch = SHIRT_NUMBER.exec(part);
  const words = collapseSpaces(part.replace(SHIRT_NUMBER, ' '));
  const positionText = (ONLY_POSITIONS.exec(words) ??
    TRAILING_POSITIONS.exec(words) ??
    LEADING_POSITION.exec(words))?.[0];
  return {
    name: words.replace(positionText ?? '', '').trim(),
    ...(numberMatch && { number: Number(numberMatch[1]) }),
    positions: parsePositions(positionText ?? ''),
  };
}

/** Combines descriptions of one player. The first name and number win, so later text such as a parent's name is dropped. */
export function mergePlayerParts(parts: readonly ParsedPlayer[]): ParsedPlayer {
  const number = parts.find((part) => part.number !== undefined)?.number;
  return {
    name: parts.find((part) => part.name !== '')?.name ?? '',
    ...(number !== undefined && { number }),
    positions: uniq(parts.flatMap((part) => part.positions)),
  };
}

/** Parses free text about at most one player, such as "• Jude (10) - def/mid". Contact details are dropped. */
export function parsePlayerText(text: string): ParsedPlayer {
  const cleanText = text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(EMAIL_OR_PHONE, ' - ')
    .replace(PARENT_DETAILS, ' - ')
    .replace(DECORATION, ' ')
    .replace(/#/g, ' #');
  return mergePlayerParts(cleanText.split(PART_SEPARATOR).map((part) => parsePart(collapseSpaces(part))));
}
