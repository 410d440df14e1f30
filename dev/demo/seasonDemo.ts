import type { DemoMatch, DemoTeam } from './types';

const HOME = 'Mill Lane';

const NOTES = [
  'Look up before passing.',
  'Great tracking back. Try the left foot more.',
  'Call for the ball earlier.',
  'Brave in the tackle. Work on throw-ins.',
  'Stay wide when we have the ball.',
];

const RIVERSIDE_RESULTS: readonly Omit<DemoMatch, 'weekOffset'>[] = [
  { opponent: 'Castle Park', venue: HOME, competition: 'league', score: [3, 1], absentNames: ['Dev', 'Leo'] },
  {
    opponent: 'Northgate',
    venue: 'Northgate Rec',
    competition: 'friendly',
    score: [2, 2],
    absentNames: ['Chloe', 'Maya'],
  },
  { opponent: 'St Anne’s', venue: HOME, competition: 'league', score: [0, 1], absentNames: ['Ben', 'Isaac'] },
  { opponent: 'Meadow Rangers', venue: 'The Meadows', competition: 'cup', score: [4, 2], absentNames: ['Leo', 'Hana'] },
  { opponent: 'Westfield Wasps', venue: HOME, competition: 'league', score: [2, 0], absentNames: ['Maya', 'Finn'] },
  {
    opponent: 'Hillside Colts',
    venue: 'Hillside Rec',
    competition: 'league',
    score: [1, 3],
    absentNames: ['Dev', 'Jude'],
  },
  {
    opponent: 'Oakfield Juniors',
    venue: 'Oakfield Park',
    competition: 'league',
    score: [1, 1],
    absentNames: ['Esme', 'Leo'],
  },
  { opponent: 'Bridge Athletic', venue: HOME, competition: 'cup', score: [3, 0], absentNames: ['Chloe', 'Isaac'] },
  { opponent: 'Northgate', venue: HOME, competition: 'league', score: [2, 1], absentNames: ['Maya', 'Hana'] },
  {
    opponent: 'Castle Park',
    venue: 'Castle Fields',
    competition: 'league',
    score: [2, 4],
    absentNames: ['Ben', 'Leo'],
  },
  {
    opponent: 'St Anne’s',
    venue: 'St Anne’s School',
    competition: 'league',
    score: [5, 2],
    absentNames: ['Finn', 'Dev'],
  },
  { opponent: 'Westfield Wasps', venue: HOME, competition: 'friendly', score: [1, 0], absentNames: ['Jude', 'Maya'] },
];

const FESTIVAL_GAMES = [
  { time: '09:30', opponent: 'Bridge Athletic' },
  { time: '10:15', opponent: 'Meadow Rangers' },
  { time: '11:00', opponent: 'Northgate' },
  { time: '11:45', opponent: 'Castle Park' },
];

const RIVERSIDE_U10: DemoTeam = {
  team: { id: 'riverside-u10', name: 'Riverside U10', defaultFormat: 7, colour: 'sky' },
  halfLength: 25,
  players: [
    [1, 'Amara', ['GK', 'DEF'], 3],
    [2, 'Ben', ['DEF'], 3],
    [4, 'Chloe', ['DEF', 'MID'], 4],
    [5, 'Dev', ['DEF'], 2],
    [6, 'Esme', ['MID'], 4],
    [7, 'Finn', ['MID', 'FWD'], 3],
    [8, 'Hana', ['MID', 'DEF'], 3],
    [9, 'Isaac', ['FWD'], 5],
    [10, 'Jude', ['MID', 'FWD'], 4],
    [12, 'Kai', ['GK', 'FWD'], 2],
    [14, 'Leo', ['DEF', 'MID'], 3],
    [15, 'Maya', ['FWD', 'MID'], 3],
  ],
  underplayedName: 'Kai',
  tournamentName: 'Winter Festival',
  matches: [
    ...RIVERSIDE_RESULTS.map((result, index) => ({ ...result, weekOffset: -1 - index })),
    { weekOffset: 0, opponent: 'Oakfield Juniors', venue: HOME, competition: 'league', absentNames: ['Leo', 'Maya'] },
    ...FESTIVAL_GAMES.map((game): DemoMatch => ({
      ...game,
      weekOffset: 1,
      venue: 'County Ground',
      competition: 'tournament',
    })),
    {
      weekOffset: 2,
      time: '09:00',
      opponent: 'Hillside Colts',
      venue: 'Hillside Rec',
      competition: 'cup',
      isPlanned: true,
      absentNames: ['Leo', 'Maya'],
    },
  ],
  notes: NOTES,
};

const RIVERSIDE_U8: DemoTeam = {
  team: { id: 'riverside-u8', name: 'Riverside U8', defaultFormat: 5, colour: 'orange' },
  halfLength: 20,
  players: [
    [1, 'Noah', [], 3],
    [2, 'Orla', [], 4],
    [3, 'Priya', [], 3],
    [4, 'Rafi', [], 2],
    [5, 'Sofia', [], 3],
    [6, 'Theo', [], 4],
    [7, 'Willow', [], 3],
    [8, 'Zain', [], 3],
  ],
  matches: [
    { weekOffset: -2, time: '09:00', opponent: 'Parkview Cubs', venue: HOME, competition: 'friendly', score: [4, 4] },
    { weekOffset: -1, time: '09:00', opponent: 'Elm Road', venue: 'Elm Road', competition: 'friendly', score: [2, 3] },
    { weekOffset: 0, time: '09:00', opponent: 'Lakeside Lions', venue: HOME, competition: 'friendly' },
    {
      weekOffset: 1,
      time: '09:00',
      opponent: 'Brook Street',
      venue: HOME,
      competition: 'friendly',
      setup: { format: 4, formationId: '4v4-1-2-1', halves: 4, halfLength: 10 },
      isPlanned: true,
    },
    {
      weekOffset: 2,
      time: '09:00',
      opponent: 'Fairview Foxes',
      venue: HOME,
      competition: 'friendly',
      isPlanned: true,
      absentNames: ['Theo', 'Willow', 'Zain'],
    },
  ],
  notes: NOTES,
};

export const SEASON_DEMO: readonly DemoTeam[] = [RIVERSIDE_U10, RIVERSIDE_U8];
