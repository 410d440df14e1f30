import { screen } from '@testing-library/react-native';
import { selectRotaSettings } from '@/database/queries/rotaSettings';
import { FIXTURE_ID } from '../builders';
import { chooseOption, generateRota, openRotaSettings, pressLabel } from '../screens/rota/rotaSteps';

test('acceptance check 6: the minutes 30, 10, 10 are stored as 10 and 30, and the duplicate is rejected', async () => {
  const app = await openRotaSettings();
  await chooseOption(app, 'My own minutes');

  await app.user.paste(screen.getByLabelText('Change minutes'), '30, 10, 10');
  await pressLabel(app, 'Add minutes');
  expect(await screen.findByText('Minute 10 is already in the list.')).toBeVisible();
  await generateRota(app);

  const settings = await selectRotaSettings(await app.services.openConnection(), FIXTURE_ID);
  expect(settings).toMatchObject({ changeEvery: null, customChanges: [10, 30] });
});
