import { getRotaSignature } from '@/engine/fixtures/getRotaSignature';
import { getFormation } from '@/engine/formations';
import { createEventDraft } from '@/engine/match/record/eventDraft';
import { createResultSchema } from '@/engine/match/record/manualResult';
import { EMPTY_FIGURES } from '@/engine/stats/playerStats';
import { fairnessStore } from '@/store/fairness/fairnessStore';
import { matchStore } from '@/store/match/matchStore';
import { recordStore } from '@/store/record/recordStore';
import { squadStore } from '@/store/squad/squadStore';
import { statsStore } from '@/store/stats/statsStore';
import type { Competition, Fixture, FixturePlayer } from '@/types/fixture';
import type { LiveAction, LoggedEventType } from '@/types/liveAction';
import type { RotaSegment } from '@/types/rota';
import {
  buildAvailability,
  buildFixture,
  buildMatchEvent,
  buildRota,
  buildRotaSettings,
  buildSeason,
  buildSquad,
  openTestStores,
  TEAM_ID,
  type TestStores,
} from '../../builders';

// Three 3v3 matches of 2 x 20 minutes go through the live and record stores. Every expected figure is independently
// calculated from this table of minutes played / possible, in which * marks a start and (n) the minutes in goal:
//
//             League 2–0     Cup 1–1        Friendly 1–1   Season
//   Amara     30/40* (20)    40/40* (40)    24/40*          94/120
//   Ben       30/40* (20)    30/30*         40/40* (40)    100/110   injured at 30′ in the cup
//   Chloe     20/40*         30/40*         20/40           70/120
//   Dev       20/40          20/40           6/40           46/120
//   Esme      20/20          absent         30/40*          50/60    arrived at 20′ in the league; archived

const SQUAD = buildSquad(5);
const [AMARA, BEN, CHLOE, DEV, ESME] = SQUAD.map((player) => player.id);

const MATCH_SETUP = { format: 3, halfLength: 20, status: 'planned' } as const;
const LEAGUE = buildFixture({ ...MATCH_SETUP, id: 'league', kickOff: '2027-01-02T10:30' });
const CUP = buildFixture({ ...MATCH_SETUP, id: 'cup', competition: 'cup', kickOff: '2027-01-03T10:30' });
const FRIENDLY = buildFixture({ ...MATCH_SETUP, id: 'friendly', competition: 'friendly', status: 'scheduled' });

function listPlayers(fixture: Fixture): FixturePlayer[] {
  return SQUAD.map((player) => ({
    ...player,
    present: !(player.id === ESME && fixture === CUP),
    arrivedMinute: player.id === ESME && fixture === LEAGUE ? 20 : null,
  }));
}

/** Each lineup, keeper first, lasts an equal part of the match. */
function buildSegments({ id: fixtureId, formationId }: Fixture, lineups: readonly string[][]): RotaSegment[] {
  const { slots } = getFormation(formationId);
  const duration = 40 / lineups.length;
  return lineups.map((lineup, index) => ({
    id: `${fixtureId}-${index}`,
    fixtureId,
    version: 1,
    startMinute: index * duration,
    endMinute: (index + 1) * duration,
    assignments: lineup.map((playerId, slotIndex) => ({
      playerId,
      slotIndex,
      slotPosition: slots[slotIndex].position,
    })),
  }));
}

function openPlannedSeason(): Promise<TestStores> {
  const plannedFixtures = [LEAGUE, CUP];
  return openTestStores({
    players: SQUAD,
    fixtures: [LEAGUE, CUP, FRIENDLY],
    availability: plannedFixtures.flatMap((fixture) =>
      listPlayers(fixture).map(({ id, present, arrivedMinute }) =>
        buildAvailability({ fixtureId: fixture.id, playerId: id, present, arrivedMinute }),
      ),
    ),
    rotaSettings: plannedFixtures.map(({ id }) => buildRotaSettings({ fixtureId: id })),
    rotas: plannedFixtures.map((fixture) =>
      buildRota({ fixtureId: fixture.id, signature: getRotaSignature(fixture, listPlayers(fixture)) }),
    ),
    rotaSegments: [
      ...buildSegments(LEAGUE, [
        [AMARA, BEN, CHLOE],
        [AMARA, DEV, CHLOE],
        [BEN, DEV, ESME],
        [BEN, AMARA, ESME],
      ]),
      ...buildSegments(CUP, [
        [AMARA, BEN, CHLOE],
        [AMARA, BEN, DEV],
      ]),
    ],
  });
}

type TimedAction = readonly [minute: number, action: LiveAction];

const HALF_TIME: readonly TimedAction[] = [
  [20, { type: 'endHalf', halfIndex: 0, isFullyCredited: true, isMatchOver: false }],
  [20, { type: 'startHalf', halfIndex: 1 }],
];
const FULL_TIME: TimedAction = [40, { type: 'endHalf', halfIndex: 1, isFullyCredited: true, isMatchOver: false }];

function buildEvent(minute: number, eventType: LoggedEventType, playerId: string | null = null): TimedAction {
  return [minute, { type: 'logEvent', eventType, playerId }];
}

async function playMatch(
  { getState, services }: TestStores,
  fixture: Fixture,
  actions: readonly TimedAction[],
): Promise<void> {
  await getState(matchStore).kickOff(fixture.id);
  let previousMinute = 0;
  for (const [minute, action] of actions) {
    services.clock.advanceMinutes(minute - previousMinute);
    previousMinute = minute;
    await getState(matchStore).performAction(action);
  }
}

/** Enters a 1–0 win, then corrects it: a goal against, and four minutes from Dev to Amara. */
async function recordFriendly({ getState }: TestStores): Promise<void> {
  const { saveManualResult, saveMatchEvent, savePlayerMinutes, saveReviews } = getState(recordStore);
  const typedMinutes = ['20', '40', '20', '10', '30'];
  const result = createResultSchema({ fixture: FRIENDLY, squad: listPlayers(FRIENDLY), plan: [] }).parse({
    events: [buildMatchEvent({ fixtureId: FRIENDLY.id, playerId: DEV })],
    keeperMode: 'single',
    keeperId: BEN,
    players: SQUAD.map(({ id }, index) => ({
      playerId: id,
      isPresent: true,
      started: [AMARA, BEN, ESME].includes(id),
      minutesPlayed: typedMinutes[index],
      keeperMinutes: null,
    })),
  });
  await saveManualResult(result);
  await saveMatchEvent(FRIENDLY.id, createEventDraft('goalAgainst', { minute: 39 }));
  const outfield = { keeperMinutes: 0, possibleMinutes: 40, startPosition: null };
  await savePlayerMinutes(FRIENDLY.id, AMARA, { ...outfield, minutesPlayed: 24, started: true });
  await savePlayerMinutes(FRIENDLY.id, DEV, { ...outfield, minutesPlayed: 6, started: false });
  await saveReviews(FRIENDLY.id, [{ playerId: ESME, rating: 5, note: null, potm: true }]);
}

let stores: TestStores;

beforeAll(async () => {
  stores = await openPlannedSeason();
  await playMatch(stores, LEAGUE, [
    buildEvent(4, 'goal', CHLOE),
    buildEvent(4, 'assist', BEN),
    buildEvent(12, 'save', AMARA),
    ...HALF_TIME,
    buildEvent(33, 'penaltyScored', ESME),
    FULL_TIME,
  ]);
  await playMatch(stores, CUP, [
    buildEvent(8, 'yellow', CHLOE),
    buildEvent(15, 'goalAgainst'),
    ...HALF_TIME,
    buildEvent(22, 'penaltyMissed', BEN),
    [30, { type: 'injury', playerId: BEN, replacementId: CHLOE }],
    buildEvent(36, 'goal', DEV),
    FULL_TIME,
  ]);
  await recordFriendly(stores);
  await stores.getState(squadStore).removePlayer(ESME);
});

async function loadStats(competition: Competition | null) {
  await stores.getState(statsStore).loadStats(buildSeason(), competition);
  return stores.getState(statsStore).statsByTeamId[TEAM_ID];
}

test('the team totals agree with the independently calculated season', async () => {
  expect((await loadStats(null))?.teamTotals).toEqual({
    played: 3,
    won: 1,
    drawn: 2,
    lost: 0,
    goalsFor: 4,
    goalsAgainst: 2,
    cleanSheets: 1,
  });
});

test('the player table agrees with the independently calculated season', async () => {
  const expectedFigures = [
    { appearances: 3, starts: 3, minutes: 94, cleanSheets: 1, saves: 1 },
    { appearances: 3, starts: 3, minutes: 100, cleanSheets: 1, assists: 1, penaltiesMissed: 1 },
    { appearances: 3, starts: 2, minutes: 70, goals: 1, yellowCards: 1 },
    { appearances: 3, starts: 0, minutes: 46, goals: 2 },
    { appearances: 2, starts: 1, minutes: 50, goals: 1, penaltiesScored: 1, playerOfTheMatchAwards: 1 },
  ];

  expect((await loadStats(null))?.playerStats).toMatchObject(
    expectedFigures.map((figures, index) => ({ ...EMPTY_FIGURES, ...figures, player: { id: SQUAD[index].id } })),
  );
});

test('one competition’s minutes agree with the independently calculated season', async () => {
  expect((await loadStats('cup'))?.playerStats.map((row) => row.minutes)).toEqual([40, 30, 30, 20]);
});

test('the ledger agrees with the independently calculated season', async () => {
  await stores.getState(fairnessStore).loadFairness(buildSeason());

  // Without Esme, the median lies midway between Chloe and Amara. Chloe is exactly 10 points below it.
  expect(stores.getState(fairnessStore).fairnessByTeamId[TEAM_ID]?.ledger).toMatchObject({
    medianShare: expect.closeTo(82 / 120),
    entries: [
      { playerId: DEV, share: 46 / 120, deficitMinutes: 36, isFlagged: true, keeperMinutes: 0, startShare: 0 },
      { playerId: CHLOE, share: 70 / 120, deficitMinutes: 12, isFlagged: false, keeperMinutes: 0, startShare: 2 / 3 },
      { playerId: AMARA, share: 94 / 120, deficitMinutes: -12, isFlagged: false, keeperMinutes: 60, startShare: 1 },
      { playerId: ESME, share: 50 / 60, deficitMinutes: -9, isFlagged: false, keeperMinutes: 0, startShare: 1 / 2 },
      { playerId: BEN, share: 100 / 110, deficitMinutes: -25, isFlagged: false, keeperMinutes: 60, startShare: 1 },
    ],
  });
});
