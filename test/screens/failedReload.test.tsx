import { screen } from '@testing-library/react-native';
import { buildSquad } from '../builders';
import { buildRecordSeed } from '../builders/records';
import { renderApp } from '../renderApp';
import { openFixtureAction } from './match/record/recordSteps';
import { openRotaPreview, pressLabel } from './rota/rotaSteps';

const LOAD_ERROR_TITLE = 'This didn’t load';

async function failReloadOfTab(tabName: string) {
  const app = await renderApp(buildRecordSeed());
  await app.user.press(await screen.findByRole('tab', { name: tabName }));
  await app.user.press(await screen.findByRole('tab', { name: 'Settings' }));
  app.services.sqlite.setReadsFailing(true);
  await app.user.press(screen.getByRole('tab', { name: tabName }));
  return app;
}

test.each(['Fixtures', 'Squad', 'Stats', 'Fairness'])('the %s tab shows a failed reload', async (tabName) => {
  await failReloadOfTab(tabName);

  expect(await screen.findByText(LOAD_ERROR_TITLE)).toBeVisible();
});

test('Retry shows the data again after a failed reload', async () => {
  const { user, services } = await failReloadOfTab('Squad');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  services.sqlite.setReadsFailing(false);

  await user.press(retryButton);

  expect(await screen.findByText('7 players')).toBeVisible();
});

test('the rota shows a failed reload', async () => {
  const app = await openRotaPreview({ players: buildSquad(8) });
  await pressLabel(app, 'Rota settings');
  await screen.findByText('Generate');
  app.services.sqlite.setReadsFailing(true);

  await pressLabel(app, 'Back');

  expect(await screen.findByText(LOAD_ERROR_TITLE)).toBeVisible();
});

test('the match record shows a failed reload', async () => {
  const app = await openFixtureAction(buildRecordSeed(), 'Match record');
  await app.pressControl('Rate players');
  await screen.findByText('After the match');
  app.services.sqlite.setReadsFailing(true);

  await app.pressControl('Back');

  expect(await screen.findByText(LOAD_ERROR_TITLE)).toBeVisible();
});
