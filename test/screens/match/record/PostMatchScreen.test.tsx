import { screen } from '@testing-library/react-native';
import { buildRecordSeed } from '../../../builders/records';
import { openFixtureAction, type RecordApp } from './recordSteps';

async function openPostMatch(): Promise<RecordApp> {
  return openFixtureAction(buildRecordSeed(), 'Rate players');
}

test('saving leads to the record, which shows the rating and the note', async () => {
  const app = await openPostMatch();
  await app.pressControl('Rate Ben 4 out of 5', 'radio');
  await app.pressControl('Add a note for Ben');
  await app.fillField('Note for Ben', ' Left foot ');
  await app.pressControl('Save');
  await app.pressControl('Ratings', 'radio');
  expect(await screen.findByLabelText('Rated 4 out of 5')).toBeVisible();
  expect(screen.getByText('Left foot')).toBeVisible();
});

test('the last player chosen is the one player of the match', async () => {
  const app = await openPostMatch();
  await app.pressControl('Player of the match: Ben', 'checkbox');
  await app.pressControl('Player of the match: Dev', 'checkbox');
  await app.pressControl('Save');
  expect(await screen.findByText('Player of the match: Dev')).toBeVisible();
});

test('can be skipped and finished later from the record', async () => {
  const app = await openPostMatch();
  await app.pressControl('Skip for now');
  await screen.findByText('Full time · League');
  await app.pressControl('Rate players');
  expect(await screen.findByText('40 min · 1 goal')).toBeVisible();
});

test('skipping with unsaved ratings asks first', async () => {
  const app = await openPostMatch();
  await app.pressControl('Rate Ben 4 out of 5', 'radio');
  await app.pressControl('Skip for now');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('refuses a note of more than 2,000 characters', async () => {
  const app = await openPostMatch();
  await app.pressControl('Add a note for Ben');
  await app.fillField('Note for Ben', 'x'.repeat(2001));
  await app.pressControl('Save');
  expect(await screen.findByText('A note can be up to 2,000 characters.')).toBeVisible();
});

test('a full disk shows an error and keeps the ratings', async () => {
  const app = await openPostMatch();
  await app.pressControl('Rate Ben 4 out of 5', 'radio');
  app.services.sqlite.fillDisk();
  await app.pressControl('Save');
  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Rate Ben 4 out of 5' })).toBeChecked();
});
