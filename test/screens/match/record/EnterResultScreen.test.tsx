import { screen } from '@testing-library/react-native';
import { buildPlannedSeed } from '../../../builders/records';
import { openFixtureAction, type RecordApp } from './recordSteps';

function openResultForm(): Promise<RecordApp> {
  return openFixtureAction(buildPlannedSeed(), 'Enter result');
}

test('starts from the plan’s keeper and minutes', async () => {
  await openResultForm();
  expect(await screen.findByRole('radio', { name: 'As planned' })).toBeChecked();
  expect(screen.getByLabelText('Minutes played: Finn')).toHaveDisplayValue('20');
});

test('one tap gives the clean sheet to another keeper', async () => {
  const app = await openResultForm();
  await app.chooseOption('Who was in goal?', 'Chloe');
  expect(await screen.findByText('Clean sheet for Chloe')).toBeVisible();
});

test('says why nobody earns the clean sheet', async () => {
  const app = await openResultForm();
  await app.pressControl('Add a goal for Oakfield Juniors');
  expect(await screen.findByText('No clean sheet: Oakfield Juniors scored.')).toBeVisible();
});

test('a goal that was only counted reaches the record with no scorer and no minute', async () => {
  const app = await openResultForm();
  await app.pressControl('Add a goal for Riverside U10');
  await app.pressControl('Save result');
  await screen.findByText('Full time · League');
  expect(screen.getByRole('button', { name: 'Goal, No scorer named' })).toBeVisible();
});

test('a total that does not fit the match warns but can be saved', async () => {
  const app = await openResultForm();
  await app.fillField('Minutes played: Finn', '25');
  expect(await screen.findByText(/The minutes add up to 205/)).toBeVisible();
  await app.pressControl('Save result');
  expect(await screen.findByText('Full time · League')).toBeVisible();
});

test('refuses more minutes than the match had', async () => {
  const app = await openResultForm();
  await app.fillField('Minutes played: Finn', '41');
  await app.pressControl('Save result');
  expect(await screen.findByText('The match was only 40 min long.')).toBeVisible();
  expect(app.services.sqlite.countRows('playerMatches')).toBe(0);
});

test('an error clears when another field resolves it', async () => {
  const app = await openResultForm();
  await app.fillField('Minutes in goal: Finn', '25');
  await screen.findByText('Check the minutes for Finn.');
  await app.fillField('Minutes played: Finn', '25');
  expect(screen.queryByText('Check the minutes for Finn.')).toBeNull();
});

test('a player who came after all gets a row', async () => {
  const app = await openResultForm();
  await app.pressControl(/^Who was there/);
  await app.pressControl(/Hana/, 'checkbox');
  await app.pressControl('Done');
  expect(await screen.findByLabelText('Minutes played: Hana')).toHaveDisplayValue('0');
});

test('leaving with an unsaved score asks first', async () => {
  const app = await openResultForm();
  await app.pressControl('Add a goal for Riverside U10');
  await app.pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('a full disk shows an error and keeps the score', async () => {
  const app = await openResultForm();
  await app.pressControl('Add a goal for Riverside U10');
  app.services.sqlite.fillDisk();
  await app.pressControl('Save result');
  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(screen.getByLabelText('Riverside U10 1')).toBeVisible();
});

test('a result that follows the rota has its changes in the timeline', async () => {
  const app = await openResultForm();
  await app.pressControl('Save result');
  expect(await screen.findByRole('button', { name: /^Finn on for Esme.*minute 20/ })).toBeVisible();
});

test('a result with other minutes than the rota’s has none of its changes', async () => {
  const app = await openResultForm();
  await app.fillField('Minutes played: Finn', '15');
  await app.pressControl('Save result');
  expect(await screen.findByText('Nothing logged')).toBeVisible();
});
