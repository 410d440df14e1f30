import { screen, waitFor } from '@testing-library/react-native';
import { buildSquad, type SeedData } from '../../builders';
import { buildPlayedSeason } from '../../builders/playedSeason';
import { renderApp, type RenderedApp } from '../../renderApp';
import { openTab, pressButton } from '../../screenSteps';

async function openFairness(seed: SeedData = buildPlayedSeason()): Promise<RenderedApp> {
  const app = await renderApp(seed);
  await openTab(app.user, 'Fairness');
  return app;
}

async function shareReport({ user, services }: RenderedApp, { includesResults = false } = {}): Promise<string> {
  await pressButton(user, 'Share the fairness report');
  if (includesResults) await user.press(await screen.findByRole('switch', { name: /Add match scores/ }));
  await pressButton(user, 'Share PDF');
  await waitFor(() => expect(services.files.sharedPdfs).toHaveLength(1));
  return services.files.sharedPdfs[0].html;
}

test('names the player who is behind', async () => {
  await openFairness();

  expect(await screen.findByText('Chloe is behind on minutes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Chloe, flagged, 40%, 30 min behind/ })).toBeOnTheScreen();
});

test('shows a player’s minutes, starts and minutes in goal', async () => {
  await openFairness();

  expect(await screen.findByText('80 min · 2 starts · 75 in goal')).toBeOnTheScreen();
});

test('takes an archived player out of the median and the flags', async () => {
  await openFairness(buildPlayedSeason({ players: buildSquad(4, (index) => ({ archived: index === 2 })) }));

  expect(await screen.findByText('Everyone is on track')).toBeOnTheScreen();
  expect(screen.getByLabelText('Median: 75%')).toBeOnTheScreen();
});

test('shows a finished season in the past tense', async () => {
  const { user } = await openFairness();

  await pressButton(user, /change season/);
  await user.press(await screen.findByRole('radio', { name: /2025\/26/ }));

  expect(await screen.findByText('A fair season for everyone')).toBeOnTheScreen();
});

test('says what to do before the first match', async () => {
  await openFairness({ players: buildSquad(4) });

  expect(await screen.findByText('No minutes yet')).toBeOnTheScreen();
});

test('breaks a player’s minutes down by match', async () => {
  const { user } = await openFairness();

  await pressButton(user, /^Amara,/);

  expect(
    await screen.findByLabelText('Northgate, 9 January, 30 of 50 min, Cup, Started, 25 in goal'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Castle Park, 2 January, 50 of 50 min, League, Started, 50 in goal')).toBeOnTheScreen();
});

test('shares a report of each player’s minutes', async () => {
  const html = await shareReport(await openFairness());

  expect(html).toMatch(/Chloe.*40%.*40 of 100.*Flagged: 30 min behind/s);
});

test('leaves the scores out of the report by default', async () => {
  expect(await shareReport(await openFairness())).not.toMatch(/3–0|Castle Park/);
});

test('puts the scores in the report once the coach adds them', async () => {
  expect(await shareReport(await openFairness(), { includesResults: true })).toMatch(/Castle Park.*3–0/s);
});

test('leaves ability, ratings and notes out of the fullest report', async () => {
  expect(await shareReport(await openFairness(), { includesResults: true })).not.toMatch(/ability|rating|Look up/i);
});

test('keeps a name with angle brackets as text in the report', async () => {
  const players = buildSquad(4, (index) => (index === 0 ? { name: '<i>Sam</i> & Co' } : {}));

  expect(await shareReport(await openFairness(buildPlayedSeason({ players })))).toContain(
    '&lt;i&gt;Sam&lt;/i&gt; &amp; Co',
  );
});
