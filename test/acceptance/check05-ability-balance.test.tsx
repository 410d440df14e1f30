import { buildFixture, buildSquad } from '../builders';
import { listCells, openRotaPreview } from '../screens/rota/rotaSteps';

test('acceptance check 5: one of three ability-5 players is always on in 5v5 with eight present', async () => {
  const players = buildSquad(8, (index) => ({ ability: index < 3 ? 5 : 4 }));
  await openRotaPreview({ players, fixtures: [buildFixture({ format: 5, halfLength: 20 })] });

  const strongCells = listCells().filter(
    (cell) => ['Amara', 'Ben', 'Chloe'].includes(cell.name) && cell.content !== 'bench',
  );
  expect(new Set(strongCells.map((cell) => cell.minute))).toEqual(new Set([0, 5, 10, 15, 20, 25, 30, 35]));
});
