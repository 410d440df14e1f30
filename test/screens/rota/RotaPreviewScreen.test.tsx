import { act, fireEvent, screen } from '@testing-library/react-native';
import { upsertAvailability } from '@/database/queries/availability';
import { upsertPlayers } from '@/database/queries/players';
import type { Position } from '@/types/player';
import { buildAvailability, buildRotaSettings, buildSquad } from '../../builders';
import {
  findStartingCell,
  getMinutesByName,
  listCells,
  openRotaPreview,
  pressLabel,
  pressText,
  swapStartingCells,
} from './rotaSteps';

const SINGLE_KEEPER = buildRotaSettings({ keeperMode: 'single', keeperIds: ['player-1'] });

test('the rota is still there after a restart, swaps included', async () => {
  const app = await openRotaPreview();
  await swapStartingCells(app, ['Forward', 'bench']);
  await screen.findByText(/^Swapped/);
  const cells = listCells();

  await app.restartApp();
  await pressLabel(app, 'View rota');

  await screen.findByText('Try another');
  expect(listCells()).toEqual(cells);
});

test('an out-of-date rota cannot start until it is planned again', async () => {
  const app = await openRotaPreview();
  await pressLabel(app, 'Rota settings');
  await upsertAvailability(await app.services.openConnection(), [buildAvailability({ present: false })]);
  await pressLabel(app, 'Back');

  expect(await screen.findByText('This rota is out of date')).toBeVisible();
  expect(screen.queryByText('Start match')).toBeNull();

  await pressLabel(app, 'Plan it again');
  expect(await screen.findByText('Start match')).toBeVisible();
  expect(getMinutesByName()).not.toHaveProperty('Amara');
});

test('"Change who’s playing" leads to the checklist', async () => {
  const app = await openRotaPreview();
  await pressText(app, 'Change who’s playing');
  expect(await screen.findByText('Who’s playing?')).toBeVisible();
});

test('the rota closes when its fixture is deleted on the screen above', async () => {
  const app = await openRotaPreview();
  await app.restartApp();
  await pressLabel(app, 'View rota');
  await pressText(app, 'Change who’s playing');
  await pressLabel(app, 'Delete fixture');
  await pressLabel(app, 'Delete for good');
  expect(await screen.findByText('Add your first fixture')).toBeVisible();
});

test('the rota is read-only after kick-off', async () => {
  const app = await openRotaPreview();
  await pressLabel(app, 'Start match');
  await pressLabel(app, 'Kick off');
  await screen.findByText('Goal against');
  await app.restartApp();
  await pressText(app, 'Oakfield Juniors');
  await pressText(app, 'The plan as it stood at kick-off');

  await app.user.press(await screen.findByLabelText(/^Amara, minute 0:/));

  expect(screen.queryByText('Swap Amara')).toBeNull();
  expect(screen.getByText('Back to the match')).toBeVisible();
});

describe('swaps', () => {
  test('two taps swap two players and update the totals', async () => {
    const app = await openRotaPreview();
    const [offName, onName] = await swapStartingCells(app, ['Forward', 'bench']);
    expect(await screen.findByLabelText('Spread: 10 min')).toBeVisible();
    expect(getMinutesByName()).toMatchObject({ [offName]: 30, [onName]: 40 });
  });

  test('a tap while a swap is being saved is ignored', async () => {
    const app = await openRotaPreview();
    const [forward, substitute, defender] = ['Forward', 'bench', 'Defence'].map(findStartingCell);
    await app.user.press(screen.getByLabelText(forward.label));
    await act(async () => {
      await fireEvent.press(screen.getByLabelText(substitute.label));
      await fireEvent.press(screen.getByLabelText(defender.label));
    });
    await screen.findByText(/^Swapped/);
    expect(findStartingCell('Forward').name).toBe(substitute.name);
  });

  test('Undo takes a swap back', async () => {
    const app = await openRotaPreview();
    const cells = listCells();
    await swapStartingCells(app, ['Forward', 'bench']);
    await pressLabel(app, 'Undo last swap');
    await screen.findByLabelText('Spread: 0 min');
    expect(listCells()).toEqual(cells);
  });

  test('a tap in another column moves the selection', async () => {
    const app = await openRotaPreview();
    await app.user.press(screen.getByLabelText(/^Amara, minute 0:/));
    await app.user.press(screen.getByLabelText(/^Ben, minute 5:/));
    expect(screen.getByText('Swap Ben')).toBeVisible();
  });

  test('a swap that breaks a rule says which', async () => {
    const app = await openRotaPreview({ rotaSettings: [SINGLE_KEEPER] });
    await swapStartingCells(app, ['Goalkeeper', 'Forward']);
    expect(await screen.findByText('Swapped. Amara should be in goal at minute 0.')).toBeOnTheScreen();
    expect(await screen.findByText('A swap breaks a rule')).toBeVisible();
  });

  test('a full disk shows the error and leaves the grid as it was', async () => {
    const app = await openRotaPreview();
    const cells = listCells();
    app.services.sqlite.fillDisk();
    await swapStartingCells(app, ['Forward', 'bench']);
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(listCells()).toEqual(cells);
  });

  test('a late arrival cannot be swapped in before they arrive', async () => {
    const app = await openRotaPreview({ availability: [buildAvailability({ arrivedMinute: 20 })] });
    await app.user.press(screen.getByLabelText('Amara, minute 15: away'));
    expect(screen.queryByText('Swap Amara')).toBeNull();
  });

  test('two taps swap players on the pitch too', async () => {
    const app = await openRotaPreview();
    const [forward, substitute] = ['Forward', 'bench'].map((content) => findStartingCell(content).name);
    await pressText(app, 'Pitch');
    await pressLabel(app, `${forward}, Forward`);
    await pressLabel(app, `${substitute}, bench`);
    expect(await screen.findByLabelText(`${substitute}, Forward`)).toBeVisible();
  });
});

describe('"Try another"', () => {
  test('gives a different rota', async () => {
    const app = await openRotaPreview();
    const cells = listCells();
    await pressLabel(app, 'Try another');
    await screen.findByText('Try another');
    expect(listCells()).not.toEqual(cells);
  });

  test('asks for a keeper when the chosen one has since been marked "not in goal"', async () => {
    const app = await openRotaPreview({ rotaSettings: [SINGLE_KEEPER] });
    await upsertPlayers(
      await app.services.openConnection(),
      buildSquad(1, () => ({ notInGoal: true })),
    );
    await app.restartApp();
    await pressLabel(app, 'View rota');
    await pressLabel(app, 'Try another');
    expect(await screen.findByText('Nobody playing is listed as a keeper. Choose one:')).toBeVisible();
  });

  test('keeps swaps unless the coach agrees to replace them', async () => {
    const app = await openRotaPreview();
    await swapStartingCells(app, ['Forward', 'bench']);
    await screen.findByLabelText('Spread: 10 min');
    await pressLabel(app, 'Try another');
    await pressLabel(app, 'Keep my swaps');
    expect(screen.getByLabelText('Spread: 10 min')).toBeVisible();
  });
});

describe('notes', () => {
  test('a whole-game keeper puts the outfield spread first', async () => {
    await openRotaPreview({ rotaSettings: [SINGLE_KEEPER] });
    expect(screen.getByLabelText('Outfield spread: 5 min')).toBeVisible();
    expect(screen.getByText('20 min spread with the keeper')).toBeVisible();
  });

  test('the rule that limits fairness is named and fixed in one tap', async () => {
    const positions: Position[] = ['GK', 'DEF', 'DEF', 'DEF', 'MID', 'MID', 'MID', 'FWD', 'MID', 'MID'];
    const app = await openRotaPreview({
      players: buildSquad(10, (index) => ({ positions: [positions[index]] })),
      rotaSettings: [{ ...SINGLE_KEEPER, positionMode: 'keep' }],
    });
    expect(await screen.findByText('Only Isaac plays up front, so Isaac never comes off.')).toBeVisible();

    await pressText(app, 'Let players cover other positions');

    expect(await screen.findByLabelText('Outfield spread: 5 min')).toBeVisible();
    expect(screen.queryByText('Constraints limit fairness')).toBeNull();
  });

  test('a second note shows only on request', async () => {
    const app = await openRotaPreview({ players: buildSquad(20, (index) => ({ positions: index < 2 ? ['GK'] : [] })) });
    await screen.findByText('Give everyone a turn in goal');
    expect(screen.queryByText('Under half the match')).toBeNull();
    await pressLabel(app, '1 more note');
    expect(screen.getByText('Under half the match')).toBeVisible();
  });

  test('a note that a swap adds is listed apart from the earlier notes', async () => {
    const app = await openRotaPreview({ players: buildSquad(16), rotaSettings: [SINGLE_KEEPER] });
    await swapStartingCells(app, ['Goalkeeper', 'Forward']);
    await screen.findByText('A swap breaks a rule');
    expect(screen.getByText('Under half the match')).toBeVisible();
  });

  test('children who get less than half of the match are counted', async () => {
    await openRotaPreview({ players: buildSquad(16) });
    expect(screen.getByText(/^10 players get less than half of the time/)).toBeVisible();
  });
});

test('the Changes view lists who comes on at half-time', async () => {
  const app = await openRotaPreview();
  const { name } = findStartingCell('bench');
  await pressText(app, 'Changes');
  expect(screen.getByText('HT')).toBeVisible();
  expect(screen.getAllByLabelText(`${name} on`)[0]).toBeVisible();
});

describe('sharing', () => {
  test('the team sheet goes out as a PDF', async () => {
    const app = await openRotaPreview();
    await pressLabel(app, 'Share the plan');
    await pressText(app, 'Team sheet');
    expect(app.services.files.sharedPdfs).toEqual([
      { fileName: 'Team sheet 2027-01-16 1030.pdf', html: expect.stringContaining('Riverside U10 v Oakfield Juniors') },
    ]);
  });

  test('the message for parents goes out as text', async () => {
    const app = await openRotaPreview();
    await pressLabel(app, 'Share the plan');
    await pressText(app, 'Message for parents');
    expect(app.services.files.sharedTexts).toEqual([expect.stringContaining('Everyone plays 35 min')]);
  });

  test('a PDF that cannot be written shows the cause', async () => {
    const app = await openRotaPreview();
    app.services.files.shareError = new Error('ENOSPC');
    await pressLabel(app, 'Share the plan');
    await pressText(app, 'Team sheet');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });
});
