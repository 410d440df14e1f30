import type { Competition, Fixture } from '@/types/fixture';
import type { Position } from '@/types/player';
import type { Team } from '@/types/team';

export type DemoPlayer = readonly [number: number | null, name: string, positions: Position[], ability: number];

export interface DemoMatch {
  /** Weeks from the coming Saturday; negative for a past match. */
  weekOffset: number;
  time?: string;
  opponent: string;
  venue: string;
  competition: Competition;
  /** Our goals, then theirs. A match with a score has been played. */
  score?: readonly [number, number];
  /** Overrides the team's usual set-up. */
  setup?: Partial<Pick<Fixture, 'format' | 'formationId' | 'halves' | 'halfLength'>>;
  isPlanned?: boolean;
  absentNames?: readonly string[];
}

export interface DemoTeam {
  team: Pick<Team, 'id' | 'name' | 'defaultFormat' | 'colour'>;
  halfLength: number;
  players: readonly DemoPlayer[];
  /** This player gets less than an equal share in every played match, so that the ledger flags them. */
  underplayedName?: string;
  /** The "tournament" matches are the games of one day with this name. */
  tournamentName?: string;
  matches: readonly DemoMatch[];
  notes: readonly string[];
}
