import { formatPlanText } from '@/engine/share/formatPlanText';
import { renderTeamSheet } from '@/engine/share/renderTeamSheet';
import type { RotaOptions } from '@/engine/rota/types';
import { buildSquad } from '../../builders';
import { buildSharedPlan } from '../../builders/buildSharedPlan';

const MARKUP = '<img/src=x>';
const HALF_TIME_ONLY: Partial<RotaOptions> = {
  keeperMode: 'single',
  keeperIds: ['player-1'],
  changeEvery: null,
  customChanges: [],
};

/** Amara keeps goal; Ben and Chloe start outfield, and Dev replaces Ben at half-time. */
function buildSmallPlan() {
  const plan = buildSharedPlan(buildSquad(4), { format: 3, halfLength: 10 }, HALF_TIME_ONLY);
  const buildLineup = (defenderId: string) =>
    [
      { playerId: 'player-1', slotIndex: 0, slotPosition: 'GK' },
      { playerId: defenderId, slotIndex: 1, slotPosition: 'DEF' },
      { playerId: 'player-3', slotIndex: 2, slotPosition: 'FWD' },
    ] as const;
  const segments = [
    { startMinute: 0, endMinute: 10, assignments: [...buildLineup('player-2')] },
    { startMinute: 10, endMinute: 20, assignments: [...buildLineup('player-4')] },
  ];
  return { ...plan, segments };
}

test('the message gives the fixture, the minutes, the starters and each change', () => {
  expect(formatPlanText(buildSmallPlan()).split('\n')).toEqual([
    'Riverside U10 v Oakfield Juniors',
    'Sat 16 Jan, 10:30 · Mill Lane',
    '',
    'Outfielders play 10–20 min. Amara is in goal all match.',
    '',
    'Starting: Amara, Ben, Chloe',
    'Subs: Dev',
    '',
    'HT On: Dev. Off: Ben.',
  ]);
});

test('the message leaves surnames out', () => {
  const players = buildSquad(8, (index) => (index === 0 ? { name: 'Amara Okafor' } : {}));
  expect(formatPlanText(buildSharedPlan(players))).not.toContain('Okafor');
});

test('the team sheet says who replaces whom', () => {
  expect(renderTeamSheet(buildSmallPlan())).toContain('<th>HT</th><td>Dev for Ben (DEF)</td>');
});

test('the team sheet keeps every name as text', () => {
  const players = buildSquad(9, (index) => ({ name: `${MARKUP}${index}`, number: null }));
  const plan = buildSharedPlan(players, { opponent: MARKUP, venue: MARKUP });

  const html = renderTeamSheet({ ...plan, teamName: MARKUP });

  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img/src=x&gt;8');
});

test.each([formatPlanText, renderTeamSheet])('%p does not depend on ability', (render) => {
  const plan = buildSharedPlan(buildSquad(10));
  const players = buildSquad(10, (index) => ({ ability: 1 + (index % 5) }));
  expect(render({ ...plan, players })).toBe(render(plan));
});

test('the team sheet points to the grid when the changes would be too small to read', () => {
  const plan = buildSharedPlan(buildSquad(60), { format: 11, halves: 4, halfLength: 60 });
  expect(renderTeamSheet(plan)).toContain('Too many to list on one page. Follow the grid below.');
});
