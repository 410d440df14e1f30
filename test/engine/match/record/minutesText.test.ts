import { listTotalWarnings } from '@/engine/match/record/minutesText';
import { buildMatchEvent, buildPlayedFixture, buildPlayerMatch } from '../../../builders';

/** Returns a 3v3 match of 50 minutes whose first player spent 8 minutes in the sin bin. */
function buildSinBinRecord(firstPlayerMinutes: number) {
  return {
    fixture: buildPlayedFixture({ format: 3 }),
    events: [
      buildMatchEvent({ type: 'sinBin', minute: 10, playerId: 'player-1' }),
      buildMatchEvent({ type: 'sinBinReturn', minute: 18, playerId: 'player-1', position: 'DEF' }),
    ],
    playerMatches: [firstPlayerMinutes, 50, 50].map((minutesPlayed, index) =>
      buildPlayerMatch({ playerId: `player-${index + 1}`, minutesPlayed, started: true }),
    ),
  };
}

test('does not warn about a total that the timeline explains', () => {
  expect(listTotalWarnings(buildSinBinRecord(42))).toEqual([]);
});

test('warns about a typed total that the timeline does not explain', () => {
  expect(listTotalWarnings(buildSinBinRecord(30))).toEqual([expect.stringContaining('add up to 130')]);
});
