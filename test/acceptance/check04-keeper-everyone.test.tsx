import { buildFixture, buildSquad } from '../builders';
import { chooseOption, generateRota, listCells, openRotaSettings } from '../screens/rota/rotaSteps';

test('acceptance check 4: each of seven players in 3v3 takes a turn in goal', async () => {
  const players = buildSquad(7, (index) => ({ positions: index < 2 ? ['GK'] : [] }));
  const app = await openRotaSettings({ players, fixtures: [buildFixture({ format: 3, halfLength: 20 })] });

  await chooseOption(app, 'Everyone');
  await generateRota(app);

  const keeperCells = listCells().filter((cell) => cell.content === 'Goalkeeper');
  expect(new Set(keeperCells.map((cell) => cell.name))).toEqual(new Set(players.map((player) => player.name)));
});
