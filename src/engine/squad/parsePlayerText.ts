import { uniq } from 'es-toolkit';
import type { Position } from '@/types/player';
import { parsePositions, POSITION_LIST_PATTERN } from './positionWords';

export interface ParsedPlayer {
  name: string;
  number?: number;
  positions: Position[];
}

const DATE = /\b(?:\d{1,2}[/.-]\d{1,2}[/.-]\d{2,4}|\d{4}-\d\d-\d\d|\d{1,2}(?:st|nd|rd|th)? \p{L}{3,9} \d{4})\b/gu;
const AGE = /\b(?:(?:aged?|year|yr|grade):? ?\d{1,2}|\d{1,2} ?(?:years?|yrs?|y\/?o)(?: old)?)\b/gi;
const CONTACT_ADDRESS = /https?:\S+|\S+@\S+|\+?\(?\d(?:[ ().-]{0,2}\d){6,}/g;
const PARENT_DETAILS =
  /(?:^|[\s(])(?:\S+['’]s )?(?:mum|mom|mother|dad|father|parents?|guardian|carer|contact|tel|phone|e-?mail)\b[^)]*/gi;
/** The end of a reply such as "Ben can play". */
const REPLY = /\s(?:is (?:in|playing|available)|(?:can|will) (?:play|make it|be there)|tbc)\b[^?]*$/i;
/** A full stop after a word that is too long to be an initial or "Jr". */
const SENTENCE_END = /(\p{L}{3})\.\s*$/u;
/** Everything that can be no part of a name or its details: bullets, emoji and chat formatting. */
const DECORATION = /[^\p{L}\p{M}\d\s'’.#/&+:()[\]–—-]|[\ufe0e\ufe0f\u20e3]/gu;
const PART_SEPARATOR = /[:()[\]–—]|(?:^|\s)-+|-+(?:\s|$)|-(?=\d)/;
const SHIRT_NUMBER = /(?:^|\s)(?:(?:no\.?|number|shirt)\s*)?#?\s*(\d{1,3})\.?(?=\s|$)/i;
const ONLY_POSITIONS = new RegExp(`^${POSITION_LIST_PATTERN}$`, 'i');
const TRAILING_POSITIONS = new RegExp(String.raw`[\s-]${POSITION_LIST_PATTERN}$`, 'i');
/** A two-letter code counts only in capitals before a name that is not, which keeps "St John" and "ST JOHN" whole. */
const LEADING_POSITION = /^(?:(?:GK|[Gg]k|DEF|MID|FWD)\s|(?:[CLR][BM]|ST|CF)\s(?=.\p{Ll}))/u;
/** Far longer than any player's details. It bounds the patterns above, whose cost is quadratic in the length. */
const MAX_TEXT_LENGTH = 300;

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns true if `text` holds an email address, a phone number or a link. */
export function hasContactAddress(text: string): boolean {
  return text.slice(0, MAX_TEXT_LENGTH).replace(DATE, '').search(CONTACT_ADDRESS) >= 0;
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

/** Parses free text about at most one player, such as "• Jude (10) - def/mid". Ages and contact details are dropped. */
export function parsePlayerText(text: string): ParsedPlayer {
  const cleanText = text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(DATE, ' - ')
    .replace(AGE, ' - ')
    .replace(CONTACT_ADDRESS, ' - ')
    .replace(REPLY, '')
    .replace(SENTENCE_END, '$1')
    .replace(PARENT_DETAILS, ' - ')
    .replace(DECORATION, ' ')
    .replace(/#/g, ' #');
  return mergePlayerParts(cleanText.split(PART_SEPARATOR).map((part) => parsePart(collapseSpaces(part))));
}
