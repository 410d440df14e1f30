import { screen } from '@testing-library/react-native';
import { range, uniq } from 'es-toolkit';
import { buildAvailability, buildFixture, buildSquad, buildTournamentDay } from '../../builders';
import { renderApp } from '../../renderApp';
import { chooseOption, generateRota, listCells, openRotaSettings, pressLabel } from './rotaSteps';

const LONGEST_FIXTURE = buildFixture({ halves: 4, halfLength: 60 });

function listColumnMinutes(): number[] {
  return uniq(listCells().map((cell) => cell.minute));
}

describe('the squad', () => {
  test('a short side is warned and can still play', async () => {
    const app = await openRotaSettings({ players: buildSquad(5) });
    expect(screen.getByText('You’re 2 players short')).toBeVisible();
    await generateRota(app);
    expect(screen.getByText('Everyone plays 50 min')).toBeVisible();
  });

  test('with no bench the rota has only the halves', async () => {
    const app = await openRotaSettings({ players: buildSquad(7) });
    expect(screen.getByText('No subs today')).toBeVisible();
    await generateRota(app);
    expect(listColumnMinutes()).toEqual([0, 25]);
  });
});

describe('keepers', () => {
  test('with no keeper listed, one keeper cannot be planned until the coach chooses', async () => {
    const app = await openRotaSettings();
    await chooseOption(app, 'One keeper');
    expect(screen.getByText('Nobody playing is listed as a keeper. Choose one:')).toBeVisible();
    await pressLabel(app, 'Generate');
    expect(await screen.findByText('Choose who goes in goal first.')).toBeVisible();
    expect(app.services.sqlite.countRows('rotas')).toBe(0);
  });

  test('two keepers go in goal in the order chosen', async () => {
    const app = await openRotaSettings();
    await chooseOption(app, 'Two share');
    await app.user.press(screen.getByRole('checkbox', { name: 'Kai' }));
    await app.user.press(screen.getByRole('checkbox', { name: 'Ben' }));
    await generateRota(app);
    expect(screen.getByText('Kai and Ben share the gloves')).toBeVisible();
  });

  test('a player marked "not in goal" is not offered', async () => {
    const app = await openRotaSettings({ players: buildSquad(10, (index) => ({ notInGoal: index === 0 })) });
    await chooseOption(app, 'One keeper');
    expect(screen.queryByRole('checkbox', { name: 'Amara' })).toBeNull();
  });

  test('everyone is offered when all are marked "not in goal"', async () => {
    const app = await openRotaSettings({ players: buildSquad(10, () => ({ notInGoal: true })) });
    await chooseOption(app, 'One keeper');
    expect(screen.getByRole('checkbox', { name: 'Amara' })).toBeVisible();
  });

  test('a formation without a keeper has no keeper choice', async () => {
    await openRotaSettings({ fixtures: [buildFixture({ format: 3, formationId: '3v3-1-2' })] });
    expect(screen.getByText('The 1-2 formation has no keeper, so everyone plays outfield.')).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'One keeper' })).toBeNull();
  });
});

describe('changes', () => {
  test('minutes that are typed but not added still count', async () => {
    const app = await openRotaSettings();
    await chooseOption(app, 'My own minutes');
    await app.user.paste(screen.getByLabelText('Change minutes'), ' 12  38 ');
    await generateRota(app);
    expect(listColumnMinutes()).toEqual([0, 12, 25, 38]);
  });

  test('a minute outside the match is refused with the range', async () => {
    const app = await openRotaSettings();
    await chooseOption(app, 'My own minutes');
    await app.user.paste(screen.getByLabelText('Change minutes'), '50');
    await pressLabel(app, 'Generate');
    expect(await screen.findByText('Minute 50 isn’t during the match. Use 1 to 49.')).toBeVisible();
  });

  test('switching to regular changes and back keeps the coach’s own minutes', async () => {
    const app = await openRotaSettings();
    await chooseOption(app, 'My own minutes');
    await app.user.paste(screen.getByLabelText('Change minutes'), '12');
    await pressLabel(app, 'Add minutes');
    await chooseOption(app, 'Regular');
    await chooseOption(app, 'My own minutes');
    expect(screen.getByText('Changes at 12′ and HT.')).toBeVisible();
  });

  test('an interval past the limit of 48 is refused', async () => {
    const app = await openRotaSettings({ fixtures: [LONGEST_FIXTURE] });
    await pressLabel(app, 'Decrease minutes between changes');
    expect(screen.getByText(/60 spells, and the limit is 48/)).toBeVisible();
    await pressLabel(app, 'Generate');
    expect(await screen.findByText('Make changes less often first.')).toBeVisible();
  });

  test('typed minutes past the limit of 48 are refused and stay in the field', async () => {
    const app = await openRotaSettings({ fixtures: [LONGEST_FIXTURE] });
    const text = range(1, 50).join(' ');
    await chooseOption(app, 'My own minutes');
    await app.user.paste(screen.getByLabelText('Change minutes'), text);
    await pressLabel(app, 'Add minutes');
    expect(await screen.findByText(/the limit is 48/)).toBeVisible();
    expect(screen.getByLabelText('Change minutes')).toHaveDisplayValue(text);
  });

  test('"Fewer changes" lowers the count in the preview', async () => {
    const app = await openRotaSettings();
    await app.user.press(screen.getByText('More options'));
    await app.user.press(screen.getByRole('switch', { name: /Fewer changes/ }));
    await generateRota(app);
    expect(screen.getByText('17 substitutions')).toBeVisible();
  });
});

test('a full disk shows the error and keeps the form', async () => {
  const app = await openRotaSettings();
  await chooseOption(app, 'Rotate');
  app.services.sqlite.fillDisk();
  await pressLabel(app, 'Generate');
  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Rotate' })).toBeChecked();
});

test('leaving changed settings asks first', async () => {
  const app = await openRotaSettings();
  await chooseOption(app, 'Rotate');
  await pressLabel(app, 'Back');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('with nobody playing there is nothing to generate', async () => {
  const app = await renderApp({
    players: buildSquad(1),
    tournamentDays: [buildTournamentDay()],
    fixtures: [buildFixture({ tournamentDayId: 'day-1', competition: 'tournament', kickOff: '2027-01-23T10:00' })],
    availability: [buildAvailability({ present: false })],
  });
  await pressLabel(app, 'Plan the day');
  await pressLabel(app, 'Rota options');
  expect(await screen.findByText('Nobody is playing yet')).toBeVisible();
});

test('the settings of a whole day plan each of its games', async () => {
  const fixtures = ['10:00', '11:00'].map((time) =>
    buildFixture({ id: time, tournamentDayId: 'day-1', competition: 'tournament', kickOff: `2027-01-23T${time}` }),
  );
  const app = await renderApp({ players: buildSquad(10), tournamentDays: [buildTournamentDay()], fixtures });
  await pressLabel(app, 'Plan the day');
  await pressLabel(app, 'Rota options');
  await pressLabel(app, 'Plan the day');
  expect(await screen.findByRole('button', { name: 'Start game 1' })).toBeVisible();
  expect(app.services.sqlite.countRows('rotas')).toBe(2);
});
