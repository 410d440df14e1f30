import { draftMissingSeasons, draftNextSeason, draftSeason, getCurrentSeason } from '@/engine/seasons/seasons';
import { buildSeason } from '../../builders';

test.each([
  ['2027-07-31', { name: '2026/27', startDate: '2026-08-01', endDate: '2027-07-31' }],
  ['2027-08-01', { name: '2027/28', startDate: '2027-08-01', endDate: '2028-07-31' }],
])('drafts the August to July season around %s', (date, expectedSeason) => {
  expect(draftSeason([], date)).toEqual(expectedSeason);
});

test('shortens a draft to the gap between two seasons', () => {
  const seasons = [
    buildSeason({ name: 'Autumn', endDate: '2026-12-20' }),
    buildSeason({ name: 'Summer', startDate: '2027-05-01' }),
  ];

  expect(draftSeason(seasons, '2027-01-16')).toEqual({
    name: '2026/27',
    startDate: '2026-12-21',
    endDate: '2027-04-30',
  });
});

test('names a draft after its dates when its usual name is taken', () => {
  expect(draftSeason([buildSeason({ endDate: '2026-12-31' })], '2027-01-16').name).toBe('1 Jan 2027 – 31 Jul 2027');
});

test('drafts the next season from the day after the last one ends', () => {
  expect(draftNextSeason([buildSeason()], '2027-01-11')).toMatchObject({ name: '2027/28', startDate: '2027-08-01' });
});

test('drafts one season for several uncovered dates of the same year', () => {
  const seasons = draftMissingSeasons([buildSeason()], ['2025-09-06', '2026-03-14', '2027-01-16', '2027-09-04']);

  expect(seasons.map(({ name }) => name)).toEqual(['2025/26', '2027/28']);
});

test('treats the season that ended last as current between two seasons', () => {
  const seasons = [
    buildSeason({ endDate: '2027-05-31' }),
    buildSeason({ id: 'next', startDate: '2027-09-01', endDate: '2028-05-31' }),
  ];

  expect(getCurrentSeason(seasons, '2027-07-01')).toBe(seasons[0]);
});
