import * as fc from 'fast-check';
import { parseSquadText, readSquadText } from '@/engine/squad/parseSquadText';

/** Formats each player as "name|number|positions", without trailing empty fields. */
function summarisePlayers(text: string) {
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
      'names that are also everyday words or position codes',
      'Jo At\nMin-jun Ko\nMeet Patel\nSam V Jones\nSt John\nST JOHN\nMo',
      ['Jo At', 'Min-jun Ko', 'Meet Patel', 'Sam V Jones', 'St John', 'ST JOHN', 'Mo'],
    ],
    ['a position code before the name', 'GK Amara\nCB Ben', ['Amara||GK', 'Ben||DEF']],
    ['a poll', 'Who can play Saturday?\nYes ✅\nAmara\nMaybe\nBen\nOPTION: No (2 votes)', ['Amara', 'Ben']],
    ['attendance headings', 'Attending (1)\nAmara\nDeclined (1)\nBen', ['Amara', 'Ben']],
    ['replies', '[10:32, 11/01/2027] Sarah: Ben can play\n[10:33, 11/01/2027] Tom: Amara is in', ['Ben', 'Amara']],
    [
      'a greeting, arrangements and a signature',
      'Morning everyone!\nAmara\nVenue: Mill Lane\nMeet 9:45\nCoach: Sam Hart\nSent from my iPhone',
      ['Amara'],
    ],
    ['a position heading that ends at the next heading', 'Forwards\nIsaac\nSubs\nKai', ['Isaac||FWD', 'Kai']],
    ['a team’s name before the names', 'Reds: Amara, Ben', ['Amara', 'Ben']],
    ['adults after a label', 'Amara\nParents: Ngozi, Tom\nBen', ['Amara', 'Ben']],
    ['adults under a heading', 'Coaches\nSam Hart\nPlayers\nAmara\nParents:\nNgozi', ['Amara']],
    ['letters as numbering', 'a) Amara\nb) Ben', ['Amara', 'Ben']],
    ['emoji as numbering', '1️⃣ Amara\n2️⃣ Ben', ['Amara', 'Ben']],
    ['numbering on one line', '1. Amara 2. Ben', ['Amara', 'Ben']],
    ['symbols between names', 'Amara • Ben / Chloe + Dev @Esme.', ['Amara', 'Ben', 'Chloe', 'Dev', 'Esme']],
    [
      'ages and birthdays',
      'Amara 12/03/2017\nBen (age 9)\nChloe, 9 years\nDev Year 5',
      ['Amara', 'Ben', 'Chloe', 'Dev'],
    ],
    ['details under each name', 'Amara\n#1\nGoalkeeper\nBen\n#2\nDefender', ['Amara|1|GK', 'Ben|2|DEF']],
    [
      'a register with longer names',
      'De Bruyne, Kevin\nHart, Ben James\nLi, Chloe',
      ['Kevin De Bruyne', 'Ben James Hart', 'Chloe Li'],
    ],
    [
      'several parents',
      'Ben (parents: Sam and Jo Hart)\nDev (Priya, Raj)\nChloe - Wei and Li 07700 900123',
      ['Ben', 'Dev', 'Chloe'],
    ],
    ['parents on their own lines', 'Amara\nMum: Ngozi 07700 900123\nBen\nBen’s dad Sam', ['Amara', 'Ben']],
    ['a phone number for each name', 'Amara 07700 900123, Ben 07700 900124', ['Amara', 'Ben']],
    [
      'contact details',
      'Amara (mum: Ngozi 07700 900123)\nBen 7 sam@example.com\nDev - Priya Shah +44 7700 900456',
      ['Amara', 'Ben|7', 'Dev'],
    ],
  ])('reads %s', (_, text, expected) => {
    expect(summarisePlayers(text)).toEqual(expected);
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
    ['a parent’s name before the child’s', 'Name\tChild’s name\nNgozi Okafor\tAmara', ['Amara']],
    [
      'a parent’s split name before the child’s',
      'First name,Last name,Player first name,Player last name\nNgozi,Smith,Amara,Okafor',
      ['Amara Okafor'],
    ],
    [
      'a sign-up form',
      'Your name,Name of child,Shirt number (if known),Preferred position?\nNgozi Okafor,Amara,7,Defence',
      ['Amara|7|DEF'],
    ],
    ['a parent heading in brackets', 'Name (parent),Name (child)\nNgozi Okafor,Amara', ['Amara']],
    ['a full name beside a surname', 'Name,Surname\nAmara Okafor,Okafor', ['Amara Okafor']],
    ['staff and a total among the rows', 'Name,Role\nSam Hart,Coach\nBen Hart,Player\nTotal,2', ['Ben Hart']],
    ['columns aligned with spaces', 'Name   No   Parent\nBen Hart   2   Sam Hart', ['Ben Hart|2']],
    ['headings separated by one space', 'Name Number\nAmara 1', ['Amara|1']],
    ['first names and surnames without a header', 'Amara,Okafor\nBen,Hart', ['Amara Okafor', 'Ben Hart']],
    [
      'children and parents without a header',
      'Amara Okafor,Ngozi Okafor\nBen Hart,Sam Hart',
      ['Amara Okafor', 'Ben Hart'],
    ],
    ['a single row with a parent', 'Amara Okafor\tNgozi Okafor\tngozi@example.com', ['Amara Okafor']],
    ['surnames first without a header', 'Okafor, Amara\t7\nHart, Ben\t9', ['Amara Okafor|7', 'Ben Hart|9']],
    ['no column for the child’s name', 'Number,Parent name\n7,Ngozi Okafor', []],
    ['full-width digits', 'Name,Number\nFinn,７', ['Finn|7']],
    ['an empty first cell', 'No.\tName\n\tBen\n7\tFinn', ['Ben', 'Finn|7']],
    ['a single column with a heading', 'Name\nAmara\nBen', ['Amara', 'Ben']],
    [
      'rows without a header',
      '1\tAmara\tOkafor\tGK\n2\tBen Hart\tSam Hart\t07700 900123',
      ['Amara Okafor|1|GK', 'Ben Hart|2'],
    ],
    ['comma-separated rows without a header', 'Amara,1,GK\nBen Hart,2,DEF,Sam Hart', ['Amara|1|GK', 'Ben Hart|2|DEF']],
  ])('reads %s', (_, text, expected) => {
    expect(summarisePlayers(text)).toEqual(expected);
  });
});

test('reports the lines that name no player', () => {
  const { unreadLines } = readSquadText('Hi all, here is the team\nAmara\n???\nKick off 10:30');

  expect(unreadLines).toEqual(['Hi all, here is the team', '???', 'Kick off 10:30']);
});

test('refuses text over 20,000 characters', () => {
  expect(() => readSquadText('Amara\n'.repeat(4000))).toThrow('20,000 characters');
});

test('returns only named players for any text', async () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'Name GK7,;\t\n":(-#') }),
  );

  await fc.assert(
    fc.property(textArbitrary, (text) => parseSquadText(text).every(({ name }) => /\p{L}/u.test(name))),
    { seed: 1, numRuns: 500 },
  );
});
