import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../screenSteps';

test('acceptance check 1: a fresh install opens the create-team form', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Create your first team' })).toBeVisible();
});

test.each([
  ['Fixtures', 'Your matches and their rotas will show here.'],
  ['Squad', 'Your players will show here.'],
  ['Stats', 'Results, goals and minutes will show here.'],
  ['Fairness', 'Each child’s share of the season will show here.'],
])('acceptance check 1: the %s tab of a fresh install is empty', async (tabName, expectedMessage) => {
  const { user } = await renderApp();

  await pressButton(user, 'Back');
  await openTab(user, tabName);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});
