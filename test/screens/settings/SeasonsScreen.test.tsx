import { fireEvent, screen } from '@testing-library/react-native';
import { buildFixture, buildSeason, type SeedData } from '../../builders';
import type { RenderedApp } from '../../renderApp';
import { pressButton } from '../../screenSteps';
import { openSettings } from './openSettings';

const NEXT_SEASON = buildSeason({ id: 'season-next', name: '2027/28', startDate: '2027-08-01', endDate: '2028-07-31' });

async function openSeasonForm(seed: SeedData, buttonName: RegExp): Promise<RenderedApp> {
  const app = await openSettings(seed, /^Seasons/);
  await pressButton(app.user, buttonName);
  return app;
}

async function setDate(label: string, date: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), date);
}

test('lists a season with its dates and fixture count', async () => {
  await openSettings({ fixtures: [buildFixture()] }, /^Seasons/);

  expect(await screen.findByText('1 Aug 2026 – 31 Jul 2027 1 fixture')).toBeOnTheScreen();
});

test('adds the next season with no typing', async () => {
  const app = await openSeasonForm({}, /Add season/);

  await pressButton(app.user, 'Save');

  expect(await screen.findByRole('button', { name: /^2027\/28.*1 Aug 2027 – 31 Jul 2028/ })).toBeOnTheScreen();
});

test('refuses dates that overlap another season, and keeps them', async () => {
  const app = await openSeasonForm({}, /Add season/);
  await setDate('First day', '2027-07-01');

  await pressButton(app.user, 'Save');

  expect(await screen.findByText(/Seasons can’t overlap, and 2026\/27 runs/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First day')).toHaveDisplayValue('2027-07-01');
});

test('refuses a last day before the first day', async () => {
  const app = await openSeasonForm({}, /^2026\/27/);
  await setDate('Last day', '2026-07-01');

  await pressButton(app.user, 'Save');

  expect(await screen.findByText('The last day can’t be before the first day.')).toBeOnTheScreen();
});

test('shows the season that was added for a fixture left outside the new dates', async () => {
  const app = await openSeasonForm({ fixtures: [buildFixture()] }, /^2026\/27/);
  await setDate('Last day', '2026-12-31');

  await pressButton(app.user, 'Save');

  expect(await screen.findByRole('button', { name: /^1 Jan 2027 – 31 Jul 2027.*1 fixture/ })).toBeOnTheScreen();
});

test('keeps the form when the disk is full', async () => {
  const app = await openSeasonForm({}, /^2026\/27/);
  await setDate('Last day', '2027-05-31');
  app.services.sqlite.fillDisk();

  await pressButton(app.user, 'Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last day')).toHaveDisplayValue('2027-05-31');
});

test('deletes an empty season after a confirmation', async () => {
  const app = await openSeasonForm({ seasons: [buildSeason(), NEXT_SEASON] }, /^2027\/28/);

  await pressButton(app.user, 'Delete season');
  await pressButton(app.user, 'Delete');

  expect(await screen.findByRole('button', { name: /^2026\/27/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^2027\/28/ })).toBeNull();
});

test('says why a season with fixtures can’t be deleted', async () => {
  await openSeasonForm({ seasons: [buildSeason(), NEXT_SEASON], fixtures: [buildFixture()] }, /^2026\/27/);

  expect(await screen.findByText(/can be deleted once it has no fixtures/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete season' })).toBeNull();
});
