import { screen } from '@testing-library/react-native';
import { buildFixture, buildSquad } from '../builders';
import { openFixtureAction } from '../screens/match/record/recordSteps';
import { openTab } from '../screenSteps';

test('acceptance check 9: a 3–0 entered without the clock updates the season stats and gives the keeper a clean sheet', async () => {
  const players = buildSquad(10, (index) => ({ positions: index === 0 ? ['GK'] : ['MID'] }));
  const app = await openFixtureAction(
    { players, fixtures: [buildFixture({ kickOff: '2027-01-09T10:30' })] },
    'Enter result',
  );

  for (const scorer of ['Isaac', 'Isaac', 'Jude']) {
    await app.pressControl('Add a goal for Riverside U10');
    await app.pressControl('Goal, No scorer named');
    await app.chooseOption('Scorer', scorer);
    await app.pressControl('Save event');
  }
  await app.pressControl('Save result');
  await screen.findByText('Isaac ×2, Jude');
  await app.pressControl('Back');
  await app.pressControl('Back');
  await openTab(app.user, 'Stats');

  expect(await screen.findByLabelText('Won: 1')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Isaac, .*Goals 2/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Jude, .*Goals 1/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Amara, .*Minutes 50.*Clean sheets 1/ })).toBeVisible();
});
