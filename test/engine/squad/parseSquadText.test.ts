import * as fc from 'fast-check';
import { parseSquadText, readSquadText } from '@/engine/squad/parseSquadText';

/** Formats each player as "name|number|positions", without trailing empty fields. */
function summarise(text: string) {
  return parseSquadText(text).map(({ name, number, positions }) =>
    [name, number ?? '', positions.join('/')].join('|').replace(/\|+$/, ''),
  );
}

describe('a list from a message', () => {
  test.each([
    ['blank lines and spaces', "Amara Okafor\n\n  Zoë  O'Neill-Díaz  \r\n", ['Amara Okafor', "Zoë O'Neill-Díaz"]],
    [
      'shirt numbers in any position',
      '7 Finn\nHana 08\n#9 Isaac\nJude (10)\nKai - 0\nLeo no. 4\nMaya#5',
      ['Finn|7', 'Hana|8', 'Isaac|9', 'Jude|10', 'Kai|0', 'Leo|4', 'Maya|5'],
    ],
    ['list numbering', '1. Amara\n2) Ben 7\n3.Chloe', ['Amara', 'Ben|7', 'Chloe']],
    ['shirt numbers written like numbering', '7. Finn\n9. Isaac', ['Finn|7', 'Isaac|9']],
    [
      'bullets and positions',
      '• Amara - GK\n- Ben - def/mid\n* Isaac – Striker\nDev (left back)\nEsme CM, ST',
      ['Amara||GK', 'Ben||DEF/MID', 'Isaac||FWD', 'Dev||DEF', 'Esme||MID/FWD'],
    ],
    ['one line of names', 'Amara, Ben, Chloe and Dev', ['Amara', 'Ben', 'Chloe', 'Dev']],
    ['one line with numbers', 'Amara 1; Ben 2', ['Amara|1', 'Ben|2']],
    ['names wrapped over lines', 'Amara, Ben, Chloe,\nDev, Esme', ['Amara', 'Ben', 'Chloe', 'Dev', 'Esme']],
    [
      'position headings',
      'Keepers:\nAmara\nDefenders\nBen\nForwards: Isaac, Kai',
      ['Amara||GK', 'Ben||DEF', 'Isaac||FWD', 'Kai||FWD'],
    ],
    ['a label before the names', 'U10 squad for Saturday: Amara, Ben', ['Amara', 'Ben']],
    ['a name before a colon', 'Ben: 7\nAmara: GK', ['Ben|7', 'Amara||GK']],
    ['emoji and chat formatting', '⚽️ *Amara* ✅\nBen 👍🏽', ['Amara', 'Ben']],
    ['a copied chat prefix', '[11/01/2027, 10:32] Coach Sam: Amara\nBen', ['Amara', 'Ben']],
    ['initials that look like positions', 'Sam D\nSam M.', ['Sam D', 'Sam M.']],
    ['other scripts', '李明 7\nمحمد علي\nप्रिया', ['李明|7', 'محمد علي', 'प्रिया']],
    ['a register', 'Okafor, Amara\nHart, Ben\nLi, Chloe', ['Amara Okafor', 'Ben Hart', 'Chloe Li']],
    [
      'contact details',
      'Amara (mum: Ngozi 07700 900123)\nBen 7 sam@example.com\nDev - Priya Shah +44 7700 900456',
      ['Amara', 'Ben|7', 'Dev'],
    ],
  ])('reads %s', (_, text, expected) => {
    expect(summarise(text)).toEqual(expected);
  });
});

describe('a spreadsheet', () => {
  test.each([
    [
      'a title, split names and a parent column',
      'Squad 2026/27\n\nFirst Name\tLast Name\tJersey #\tPosition\tParent name\nAmara\tOkafor\t1\tGoalkeeper\tN. Okafor\nBen\tHart\t\tD, M\tS. Hart',
      ['Amara Okafor|1|GK', 'Ben Hart||DEF/MID'],
    ],
    ['semicolons and upper-case headings', 'NUMBER;NAME\n0;Kai\n;\n12;Łukasz', ['Kai|0', 'Łukasz|12']],
    [
      'quoted cells after a byte order mark',
      '\ufeffPlayer,Pos.,Phone number\r\n"Okafor, Amara","GK, DEF",07700900123',
      ['Amara Okafor||GK/DEF'],
    ],
    ['an empty first cell', 'No.\tName\n\tBen\n7\tFinn', ['Ben', 'Finn|7']],
    ['a single column with a heading', 'Name\nAmara\nBen', ['Amara', 'Ben']],
    [
      'rows without a header',
      '1\tAmara\tOkafor\tGK\n2\tBen Hart\tSam Hart\t07700 900123',
      ['Amara Okafor|1|GK', 'Ben Hart|2'],
    ],
    ['comma-separated rows without a header', 'Amara,1,GK\nBen Hart,2,DEF,Sam Hart', ['Amara|1|GK', 'Ben Hart|2|DEF']],
  ])('reads %s', (_, text, expected) => {
    expect(summarise(text)).toEqual(expected);
  });
});

test('reports the lines that name no player', () => {
  const { unreadLines } = readSquadText('Hi all, here is the team\nAmara\n???\nKick off 10:30');

  expect(unreadLines).toEqual(['Hi all, here is the team', '???', 'Kick off 10:30']);
});

test('refuses text over 20,000 characters', () => {
  expect(() => readSquadText('Amara\n'.repeat(4000))).toThrow('20,000 characters');
});

test('returns only named players for any text', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'Name GK7,;\t\n":(-#') }),
  );

  fc.assert(
    fc.property(textArbitrary, (text) => parseSquadText(text).every(({ name }) => /\p{L}/u.test(name))),
    { seed: 1, numRuns: 500 },
  );
});
