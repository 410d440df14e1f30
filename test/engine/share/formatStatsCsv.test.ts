import Papa from 'papaparse';
import { formatStatsCsv } from '@/engine/share/formatStatsCsv';
import { EMPTY_FIGURES } from '@/engine/stats/playerStats';
import { buildPlayer } from '../../builders';

function formatPlayer(name: string, includesResults = false): string {
  return formatStatsCsv([{ ...EMPTY_FIGURES, minutes: 35, goals: 2, player: buildPlayer({ name, number: 7 }) }], {
    includesResults,
  });
}

function parseFirstRow(csv: string): Record<string, string> {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

test('holds no figure that reveals results by default', () => {
  expect(parseFirstRow(formatPlayer('Amara'))).toEqual({
    Player: 'Amara',
    'Shirt number': '7',
    Appearances: '0',
    Minutes: '35',
    Starts: '0',
    'Player of the match': '0',
    Saves: '0',
    'Yellow cards': '0',
    'Red cards': '0',
  });
});

test('holds the goals once results are included', () => {
  expect(parseFirstRow(formatPlayer('Amara', true)).Goals).toBe('2');
});

test('starts with a byte order mark, so that Excel decodes it as UTF-8', () => {
  expect(formatPlayer('Zoë')).toMatch(/^\uFEFFPlayer,/);
});

test.each(['Jack "JJ" O\'Neill', 'Smith, Sam', '王小明', 'Zoë ⚽'])('keeps the name %s intact', (name) => {
  expect(parseFirstRow(formatPlayer(name)).Player).toBe(name);
});

test.each(['=Max', '+Max', '-Max', '@Max', '=Max\nB'])('keeps the name %j from being read as a formula', (name) => {
  expect(parseFirstRow(formatPlayer(name)).Player).toBe(`'${name}`);
});
