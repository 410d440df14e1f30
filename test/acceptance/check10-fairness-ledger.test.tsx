import { screen } from '@testing-library/react-native';
import { buildFixture, buildPlayedFixture, buildPlayerMatch, buildSquad } from '../builders';
import { renderApp } from '../renderApp';
import { generateRota, getMinutesByName, openSettingsFromFixtures } from '../screens/rota/rotaSteps';

test('acceptance check 10: a player 15 points below the median is flagged and gets more minutes next time', async () => {
  const players = buildSquad(10);
  // Kai has 55 of 100 possible minutes; everyone else has 70.
  const kaiMinutesByFixtureId = { 'past-1': 25, 'past-2': 30 };
  const app = await renderApp({
    players,
    fixtures: [buildFixture(), ...Object.keys(kaiMinutesByFixtureId).map((id) => buildPlayedFixture({ id }))],
    playerMatches: Object.entries(kaiMinutesByFixtureId).flatMap(([fixtureId, kaiMinutes]) =>
      players.map(({ id, name }) =>
        buildPlayerMatch({ fixtureId, playerId: id, minutesPlayed: name === 'Kai' ? kaiMinutes : 35 }),
      ),
    ),
  });

  await app.user.press(await screen.findByRole('tab', { name: 'Fairness' }));
  expect(await screen.findByText('Kai is behind on minutes')).toBeVisible();

  await app.user.press(screen.getByRole('tab', { name: 'Fixtures' }));
  await openSettingsFromFixtures(app);
  await generateRota(app);
  expect(getMinutesByName().Kai).toBeGreaterThan(35);
  expect(await screen.findByText(/^Kai is behind on minutes this season/)).toBeVisible();
});
