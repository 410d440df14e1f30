import { getChangeMinutes, parseCustomChanges } from '@/engine/rota/schedule';

const buildSchedule = (changeEvery: number, halves = 2, halfLength = 25) => ({
  halves,
  halfLength,
  settings: { changeEvery, customChanges: null },
});

test('counts the interval from kick-off and also splits at the break', () => {
  expect(getChangeMinutes(buildSchedule(10))).toEqual([10, 20, 25, 30, 40]);
});

test('ignores custom minutes left over from a longer match', () => {
  const settings = { changeEvery: null, customChanges: [10, 50, 60] };
  expect(getChangeMinutes({ halves: 2, halfLength: 25, settings })).toEqual([10, 25]);
});

test('accepts 48 segments', () => {
  expect(getChangeMinutes(buildSchedule(5, 4, 60))).toHaveLength(47);
});

test('refuses 49 segments and names the limit', () => {
  expect(() => getChangeMinutes(buildSchedule(1, 1, 49))).toThrow('the limit is 48');
});

describe('parseCustomChanges', () => {
  test('sorts the minutes and rejects a duplicate', () => {
    expect(parseCustomChanges('30, 10, 10', 50)).toEqual({
      minutes: [10, 30],
      errors: ['Minute 10 is already in the list.'],
    });
  });

  test('reads minutes as people type them', () => {
    expect(parseCustomChanges(' 07;15’  20, ', 50)).toEqual({ minutes: [7, 15, 20], errors: [] });
  });

  test.each([
    ['0', 'Minute 0 isn’t during the match. Use 1 to 49.'],
    ['50', 'Minute 50 isn’t during the match. Use 1 to 49.'],
    ['7.5', '“7.5” isn’t a whole number of minutes.'],
    ['12', 'Minute 12 is already in the list.'],
  ])('rejects %s and keeps the existing minutes', (text, message) => {
    expect(parseCustomChanges(text, 50, [12])).toEqual({ minutes: [12], errors: [message] });
  });
});
