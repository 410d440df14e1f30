import { screen } from '@testing-library/react-native';
import { partition, pick } from 'es-toolkit';
import { selectAllSegments } from '@/database/queries/replannedSegments';
import { getPlayedMinutes } from '@/engine/rota/summary';
import type { PlannedSegment } from '@/types/rota';
import { FIXTURE_ID } from '../builders';
import { kickOff } from '../screens/match/live/liveScreen';

const LEO_ID = 'player-11';

function listPastSegments(segments: readonly PlannedSegment[]): PlannedSegment[] {
  return segments
    .filter((segment) => segment.endMinute <= 20)
    .map((segment) => pick(segment, ['startMinute', 'endMinute', 'assignments']));
}

test('acceptance check 8: a re-plan at minute 20 keeps the past and gives the late arrival a share', async () => {
  const app = await kickOff();
  await app.advanceClock(20);

  await app.pressButton('Late arrival');
  await app.pickInSheet('Leo');
  await app.pressButton('Re-plan');

  expect(await screen.findByText('Rest of the match re-planned')).toBeOnTheScreen();
  const segments = await selectAllSegments(await app.services.openConnection(), FIXTURE_ID);
  const [replannedSegments, plannedSegments] = partition(segments, (segment) => segment.version === 2);
  expect(listPastSegments(replannedSegments)).toEqual(listPastSegments(plannedSegments));
  // Ten outfield players share 6 slots for 30 minutes, which is 18 minutes each.
  expect([15, 20]).toContain(getPlayedMinutes(replannedSegments, LEO_ID));
});
