import { screen } from '@testing-library/react-native';
import { buildPlayedFixture, buildPlayer, buildPlayerMatch, buildTeam, type SeedData } from '../builders';
import { renderApp } from '../renderApp';
import { openTab } from '../screenSteps';

const TWO_TEAMS: SeedData = {
  teams: [buildTeam(), buildTeam({ id: 'team-2', name: 'Riverside U8' })],
  players: [buildPlayer({ name: 'Amara' }), buildPlayer({ id: 'player-2', teamId: 'team-2', name: 'Noah' })],
  fixtures: [
    buildPlayedFixture({ opponent: 'Oakfield Juniors' }),
    buildPlayedFixture({ id: 'fixture-2', teamId: 'team-2', seasonId: 'season-team-2', opponent: 'Parkview Cubs' }),
  ],
  playerMatches: [buildPlayerMatch(), buildPlayerMatch({ fixtureId: 'fixture-2', playerId: 'player-2' })],
};

test.each([
  ['Squad', 'Amara', 'Noah'],
  ['Fixtures', 'Oakfield Juniors', 'Parkview Cubs'],
  ['Stats', 'Amara', 'Noah'],
])('acceptance check 11: switching team changes the %s tab', async (tabName, firstTeamText, secondTeamText) => {
  const { user } = await renderApp(TWO_TEAMS);
  await openTab(user, tabName);
  await screen.findByText(firstTeamText);

  await user.press(screen.getByRole('button', { name: 'Riverside U10, switch team' }));
  await user.press(await screen.findByText('Riverside U8'));

  expect(await screen.findByText(secondTeamText)).toBeVisible();
  expect(screen.queryByText(firstTeamText)).toBeNull();
});
