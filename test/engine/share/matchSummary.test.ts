import type { MatchRecord } from '@/engine/match/record/MatchRecord';
import { formatMatchSummary } from '@/engine/share/matchSummary';
import { buildMatchEvent } from '../../builders';
import { buildMatchRecord, RECORD_SQUAD } from '../../builders/records';

function summariseRecord(record: MatchRecord, isScoreIncluded: boolean): string {
  const getName = (playerId: string) => RECORD_SQUAD.find((player) => player.id === playerId)?.name ?? '';
  return formatMatchSummary(record, { teamName: 'Riverside U10', getName, isScoreIncluded });
}

test('lists the match and each player’s minutes', () => {
  expect(summariseRecord(buildMatchRecord(), false)).toBe(
    'Riverside U10 v Oakfield Juniors\nSat 9 Jan 2027 · League · Mill Lane\n\nMinutes played\n' +
      'Amara: 40 min\nBen: 40 min\nChloe: 40 min\nDev: 40 min\nEsme: 20 min\nFinn: 20 min',
  );
});

test('without the score, a win and a defeat give the same text', () => {
  const win = buildMatchRecord();
  const defeat = {
    ...win,
    fixture: { ...win.fixture, ourScore: 0, theirScore: 1 },
    events: [buildMatchEvent({ type: 'goalAgainst' })],
  };
  expect(summariseRecord(defeat, false)).toBe(summariseRecord(win, false));
});

test('with the score, it names the scorers and the clean sheet', () => {
  expect(summariseRecord(buildMatchRecord(), true)).toMatch(
    /^Riverside U10 1–0 Oakfield Juniors\n.+\n\nGoals: Dev\nClean sheet: Amara\n/,
  );
});

test('ratings and notes make no difference to the text', () => {
  const record = buildMatchRecord();
  const playerMatches = record.playerMatches.map((row) => ({ ...row, rating: 2, note: 'Weak left foot' }));
  expect(summariseRecord({ ...record, playerMatches }, true)).toBe(summariseRecord(record, true));
});
