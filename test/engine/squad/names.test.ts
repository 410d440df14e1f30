import { getInitials, getShortNames } from '@/engine/squad/names';
import { buildSquad } from '../../builders';

test.each([
  [
    ['Amara Okafor', 'Ben'],
    ['Amara', 'Ben'],
  ],
  [
    ['Sam Hart', 'Sam Lee'],
    ['Sam H', 'Sam L'],
  ],
  [
    ['Sam Hart', 'Sam Hill'],
    ['Sam Hart', 'Sam Hill'],
  ],
  [
    ['Sam', 'Sam'],
    ['Sam 1', 'Sam 2'],
  ],
])('shortens %j to %j', (names, expected) => {
  const players = buildSquad(names.length, (index) => ({ name: names[index] }));

  expect([...getShortNames(players).values()]).toEqual(expected);
});

test('initials keep an emoji whole', () => {
  expect(getInitials('🦁 lions', 2)).toBe('🦁L');
});
