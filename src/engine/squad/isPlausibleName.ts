const NAME = /^\p{L}[\p{L}\p{M}'’. -]*$/u;
const MAX_NAME_WORD_COUNT = 6;

/** Words that head a group of players in a message, a poll or a club app. */
export const GROUP_WORD =
  /\b(?:squad|team|players|roster|line-?up|starters|starting|subs|substitutes|bench|reserves|playing|attending|going|(?:un)?available|unanswered|declined|maybe|yes|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b|^(?:no|in|out)$/i;

/** Words for the adults whom a squad list names beside the children. */
export const ADULT_ROLE_WORD =
  /\b(?:coach(?:es)?|staff|(?:manager|assistant|referee|admin|helper|parent|guardian|carer|mum|mom|dad)s?)\b/i;

const MESSAGE_WORD =
  /\b(?:hello|everyone|thanks|cheers|regards|please|see you|kick[ -]?off|bring|venue|poll|option|votes?|total|fc|vs|who|anyone)\b|^(?:hi|hey)(?: all)?$/i;

/** Case-sensitive, because each of these is also a name or an initial when it is capitalised: "Jo At", "Min-jun Ko". */
const SENTENCE_WORD = /(?:^|\s)(?:at|are|is|for|from|the|can|will be|we|you|v)\.?\s|^KO$/;

/** Returns false for a greeting, a heading or a sentence. */
export function isPlausibleName(text: string): boolean {
  return (
    NAME.test(text) &&
    text.split(' ').length <= MAX_NAME_WORD_COUNT &&
    ![GROUP_WORD, ADULT_ROLE_WORD, MESSAGE_WORD, SENTENCE_WORD].some((pattern) => pattern.test(text))
  );
}
