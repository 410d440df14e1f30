import { render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { ChangeRows } from '@/screens/match/live/ChangeRows';

test('names every player and the new keeper in a very large change', async () => {
  const substitutions = range(7).map((slotIndex) => ({
    onPlayerId: `On${slotIndex}`,
    offPlayerId: `Off${slotIndex}`,
    slotIndex,
    position: slotIndex === 0 ? ('GK' as const) : ('MID' as const),
  }));

  await render(<ChangeRows change={{ substitutions, moves: [], keeperChange: null }} getName={(id) => id} isLimited />);

  expect(screen.getByText('On0 (GK), On1, On2, On3, On4, On5, On6')).toBeOnTheScreen();
  expect(screen.getByText('Off0, Off1, Off2, Off3, Off4, Off5, Off6')).toBeOnTheScreen();
});
