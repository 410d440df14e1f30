import { summariseRota } from '@/engine/rota/summary';
import { buildPlayers, buildSegments } from './builders';

const MATCH = { halves: 2, halfLength: 10, players: buildPlayers(5) };
const SEGMENTS = buildSegments('p1 p2 p3', 'p1 p2 p3', 'p1 p2 p4', 'p1 p5 p4');

test('gives the outfield spread beside the spread when one keeper plays the whole game', () => {
  expect(summariseRota(MATCH, SEGMENTS)).toMatchObject({ spread: 15, outfieldSpread: 10, wholeGameKeeperId: 'p1' });
});

test('has no outfield spread when the keeper changes', () => {
  expect(summariseRota(MATCH, buildSegments('p1 p2 p3', 'p2 p1 p3')).outfieldSpread).toBeNull();
});

test('counts each time that a player comes on', () => {
  expect(summariseRota(MATCH, SEGMENTS).substitutionCount).toBe(2);
});

test('lists players below half of the match, and not those at exactly half', () => {
  expect(summariseRota(MATCH, SEGMENTS).underHalfPlayerIds).toEqual(['p5']);
});

test('judges a late arrival by the time they are available', () => {
  const players = buildPlayers(5, { p5: { availability: [{ startMinute: 10, endMinute: 20 }] } });
  expect(summariseRota({ ...MATCH, players }, SEGMENTS).underHalfPlayerIds).toEqual([]);
});
