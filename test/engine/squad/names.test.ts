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

test.each([
  ['amara okafor', 'AO'],
  ['Jack "JJ" O’Neill', 'JJ'],
  ['🦁 lions', 'L'],
  ['🦁🦁', '🦁'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name, 2)).toBe(expected);
});
