import { screen } from '@testing-library/react-native';
import { buildRecordSeed } from '../../../builders/records';
import { openFixtureAction, type RecordApp } from './recordSteps';

function openRecord(): Promise<RecordApp> {
  return openFixtureAction(buildRecordSeed(), 'Match record');
}

async function openMinutes(): Promise<RecordApp> {
  const app = await openRecord();
  await app.pressControl('Minutes', 'radio');
  return app;
}

test('shows a goal with its scorer, assist and minute', async () => {
  await openRecord();
  expect(await screen.findByRole('button', { name: 'Dev, Goal · Assist: Ben, minute 12' })).toBeVisible();
});

test('an added goal against changes the score and ends the clean sheet', async () => {
  const app = await openRecord();
  await app.pressControl('Add event');
  await app.chooseOption('What happened?', 'Goal against');
  await app.pressControl('Save event');
  expect(await screen.findByLabelText('Oakfield Juniors 1')).toBeVisible();
  expect(screen.queryByText('Clean sheet for Amara')).toBeNull();
});

test('deleting a goal says what goes with it, then lowers the score', async () => {
  const app = await openRecord();
  await app.pressControl(/^Dev, Goal/);
  await app.pressControl('Delete event');
  expect(await screen.findByText('The score becomes 0–0.\nIts assist goes with it.')).toBeVisible();
  await app.pressControl('Delete');
  expect(await screen.findByLabelText('Riverside U10 0')).toBeVisible();
});

test('moving a change shows the new minutes against the plan', async () => {
  const app = await openRecord();
  await app.pressControl('Show 1 change', 'switch');
  await app.pressControl(/^Finn on for Esme/);
  await app.fillField('Minute', '15');
  expect(await screen.findByText(/Finn: 20 → 25 min played/)).toBeVisible();
  await app.pressControl('Save event');
  await app.pressControl('Minutes', 'radio');
  expect(await screen.findByRole('button', { name: 'Esme, 15 min, 5 min under plan, Started' })).toBeVisible();
});

test('a failed save keeps the event in its sheet', async () => {
  const app = await openRecord();
  await app.pressControl(/^Dev, Goal/);
  await app.fillField('Minute', '14');
  app.services.sqlite.fillDisk();
  await app.pressControl('Save event');
  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(screen.getByLabelText('Minute')).toHaveDisplayValue('14');
});

test('typed minutes that do not add up are saved with a warning', async () => {
  const app = await openMinutes();
  await app.pressControl(/^Finn, 20 min/);
  await app.fillField('Played', '18');
  await app.pressControl('Save minutes');
  expect(await screen.findByText(/The minutes add up to 198, but 5 players for 40 min is 200/)).toBeVisible();
});

test('refuses more minutes than the match had', async () => {
  const app = await openMinutes();
  await app.pressControl(/^Finn, 20 min/);
  await app.fillField('Played', '41');
  await app.pressControl('Save minutes');
  expect(await screen.findByText('The match was only 40 min long.')).toBeVisible();
});

test('taking away a start takes away its minutes', async () => {
  const app = await openMinutes();
  await app.pressControl(/^Esme, 20 min/);
  await app.pressControl('Started the match', 'switch');
  await app.pressControl('Save minutes');
  expect(await screen.findByRole('button', { name: 'Esme, 0 min, 20 min under plan' })).toBeVisible();
});

test('adds a forgotten player with their minutes', async () => {
  const app = await openMinutes();
  await app.pressControl(/^Add a player/);
  await app.pressControl(/Hana/);
  await app.fillField('Played', '10');
  await app.pressControl('Add to match');
  expect(await screen.findByRole('button', { name: 'Hana, 10 min, 10 min over plan' })).toBeVisible();
});

test('shortening a half takes the time from those who were on', async () => {
  const app = await openMinutes();
  await app.pressControl(/^Time played/);
  await app.pressControl('Decrease 2nd half minutes');
  await app.pressControl('Save time played');
  expect(await screen.findByRole('button', { name: 'Finn, 19 min, 1 min under plan' })).toBeVisible();
});

test('changes the scorer of a goal', async () => {
  const app = await openRecord();
  await app.pressControl(/^Dev, Goal/);
  await app.pressControl('Scorer: Edit');
  await app.chooseOption('Scorer', 'Chloe');
  await app.pressControl('Save event');
  expect(await screen.findByRole('button', { name: 'Chloe, Goal · Assist: Ben, minute 12' })).toBeVisible();
});

test('shares the summary without the score unless the coach adds it', async () => {
  const app = await openRecord();
  await app.pressControl('Share a summary');
  await app.pressControl('Share as text');
  await app.pressControl('Share a summary');
  await app.pressControl(/Add the score/, 'switch');
  await app.pressControl('Share as text');
  expect(app.services.files.sharedTexts.map((text) => text.split('\n')[0])).toEqual([
    'Riverside U10 v Oakfield Juniors',
    'Riverside U10 1–0 Oakfield Juniors',
  ]);
});

test('a cleared result can be entered again', async () => {
  const app = await openRecord();
  await app.pressControl('Clear result');
  await app.pressControl('Clear for good');
  await app.pressControl('Enter result');
  expect(await screen.findByLabelText('Riverside U10 0')).toBeVisible();
});

test('closing a sheet with a typed minute asks first and keeps the text', async () => {
  const app = await openRecord();
  await app.pressControl(/^Dev, Goal/);
  await app.fillField('Minute', '14');
  await app.pressControl('Close');
  await app.pressControl('Keep editing');
  expect(screen.getByLabelText('Minute')).toHaveDisplayValue('14');
});

test('closing a sheet with a changed start asks first', async () => {
  const app = await openMinutes();
  await app.pressControl(/^Esme, 20 min/);
  await app.pressControl('Started the match', 'switch');
  await app.pressControl('Close');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('closing a sheet with a shortened half asks first', async () => {
  const app = await openMinutes();
  await app.pressControl(/^Time played/);
  await app.pressControl('Decrease 2nd half minutes');
  await app.pressControl('Close');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('discarding an edited event closes its sheet and leaves the event as it was', async () => {
  const app = await openRecord();
  await app.pressControl(/^Dev, Goal/);
  await app.fillField('Minute', '14');
  await app.pressControl('Close');
  await app.pressControl('Discard');
  expect(screen.queryByText('Edit event')).toBeNull();
  expect(screen.getByRole('button', { name: /^Dev, Goal.*minute 12/ })).toBeVisible();
});

test('an unedited sheet closes without a question', async () => {
  const app = await openRecord();
  await app.pressControl(/^Dev, Goal/);
  await app.pressControl('Close');
  expect(screen.queryByText('Edit event')).toBeNull();
});

test('a new goal lists the players for its assist on request', async () => {
  const app = await openRecord();
  await app.pressControl('Add event');
  await app.chooseOption('Scorer', 'Chloe');
  await app.pressControl('Assist: Add');
  await app.chooseOption('Assist', 'Finn');
  await app.pressControl('Save event');
  expect(await screen.findByRole('button', { name: 'Chloe, Goal · Assist: Finn' })).toBeVisible();
});
