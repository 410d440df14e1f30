import { screen } from '@testing-library/react-native';
import { buildSquad } from '../builders';
import { getMinutesByName, openRotaPreview } from '../screens/rota/rotaSteps';

test.each([0, 1, 2])(
  'acceptance check 3: ten players, %i listed as GK, each get 35 minutes in 7v7',
  async (keeperCount) => {
    await openRotaPreview({ players: buildSquad(10, (index) => ({ positions: index < keeperCount ? ['GK'] : [] })) });

    expect(Object.values(getMinutesByName())).toEqual(Array(10).fill(35));
    expect(screen.getByLabelText('Spread: 0 min')).toBeVisible();
  },
);
