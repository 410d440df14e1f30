import { isCleanSheet } from '@/engine/stats/cleanSheets';

const MATCH = { halves: 2, halfLength: 25, theirScore: 0 };

test('awards a clean sheet for exactly half of the match in goal', () => {
  expect(isCleanSheet(MATCH, 25)).toBe(true);
});

test('awards no clean sheet for less than half of an odd match length', () => {
  expect(isCleanSheet({ ...MATCH, halves: 1 }, 12)).toBe(false);
});

test('awards no clean sheet when the team conceded', () => {
  expect(isCleanSheet({ ...MATCH, theirScore: 1 }, 50)).toBe(false);
});
