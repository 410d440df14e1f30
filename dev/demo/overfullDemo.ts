import { range } from 'es-toolkit';
import type { Position } from '@/types/player';
import type { DemoMatch, DemoPlayer, DemoTeam } from './types';

const NAMES = [
  'Maximiliana Featherstonehaugh-Cholmondel',
  'Oluwadamilare Adebayo-Okonkwo-Williamson',
  'Bartholomew Montgomery-Fitzwilliam Smyth',
  'Venkatanarasimharajuvaripeta Subramaniam',
  'Wolfeschlegelsteinhausenbergerdorffsenio',
  'Siobhán O’Shaughnessy-Ní Mhaolchatha Óge',
  'محمد عبد الرحمن',
  '王小明',
  'Александра Кузнецова',
  'Zoë ⚽🔥',
  'Nguyễn Thị Minh Khai',
  'आरव शर्मा',
  'Jack "JJ" O\'Neill',
  '<b>Sam</b> & Co',
  '=Max',
  'Jack Taylor',
  'Jack Thomas',
  'Jo',
  'Łukasz Wiśniewski',
  'Anna-Maria de la Cruz Fernández',
  'Christopher Papadopoulos',
  'Freya Gunnarsdóttir',
  'Muhammad Abdullah Al-Rashid',
  'Isabella Rossi-Lombardi',
  'Tom',
  'Ellie-Mae Higginbotham',
];

const OUTFIELD_POSITIONS: readonly Position[][] = [['DEF'], ['MID'], ['FWD', 'MID'], ['DEF', 'MID', 'FWD']];
const OPPONENTS = ['Wolverhampton Wanderers Community Youths', 'Borussia Mönchengladbach Juniorinnen U16', 'AFC'];
const VENUE = 'King George V Memorial Playing Fields 14';
const COMPETITIONS = ['league', 'league', 'cup', 'friendly'] as const;

function buildPlayer(name: string, index: number): DemoPlayer {
  const positions: Position[] = index < 2 ? ['GK', 'DEF', 'MID', 'FWD'] : OUTFIELD_POSITIONS[index % 4];
  return [index < 23 ? 77 + index : null, name, positions, 1 + (index % 5)];
}

function buildMatch(weekOffset: number): DemoMatch {
  const index = Math.abs(weekOffset);
  return {
    weekOffset,
    opponent: OPPONENTS[index % OPPONENTS.length],
    venue: VENUE,
    competition: COMPETITIONS[index % COMPETITIONS.length],
    score: weekOffset < 0 ? [(index * 12) % 13, (index * 10) % 11] : undefined,
    isPlanned: weekOffset === 0,
    // Five lines need the tallest pitch.
    setup: weekOffset === 0 ? { formationId: '11v11-4-2-3-1' } : undefined,
  };
}

function buildTournamentGame(index: number): DemoMatch {
  return { ...buildMatch(index), weekOffset: 1, time: `${10 + index}:00`, competition: 'tournament', isPlanned: false };
}

export const OVERFULL_DEMO: readonly DemoTeam[] = [
  {
    team: { id: 'overfull', name: 'Kingston-upon-Thames Wanderers Under 16s', defaultFormat: 11, colour: 'yellow' },
    halfLength: 45,
    players: NAMES.map(buildPlayer),
    underplayedName: NAMES[2],
    tournamentName: 'International Midwinter Invitational Cup',
    matches: [...range(-14, 1).map(buildMatch), ...range(8).map(buildTournamentGame), ...range(2, 16).map(buildMatch)],
    notes: [
      'Keep scanning before the ball arrives, open the body and play forward with the first touch. '.repeat(6).trim(),
    ],
  },
];
