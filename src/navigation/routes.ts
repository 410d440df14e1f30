import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Competition } from '@/types/fixture';

export type TabRoutes = {
  Fixtures: undefined;
  Squad: undefined;
  Stats: undefined;
  Fairness: undefined;
  Settings: undefined;
};

/** A form route without an id creates the entity; with an id it edits it. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TeamForm: { teamId?: string };
  PlayerForm: { teamId: string } | { playerId: string };
  PasteSquad: { teamId: string };
  PlayerProfile: { playerId: string; seasonId?: string };
  FixtureForm: { fixtureId?: string; tournamentDayId?: string; competition?: Competition };
  FixtureDetail: { fixtureId: string };
  TournamentDayForm: { tournamentDayId?: string };
  TournamentDay: { tournamentDayId: string };
  /** With `isWholeDay`, the settings apply to every remaining game of the fixture's tournament day. */
  RotaSettings: { fixtureId: string; isWholeDay?: boolean };
  RotaPreview: { fixtureId: string };
  /** For a planned fixture the screen opens before kick-off. */
  LiveMatch: { fixtureId: string };
  PostMatch: { fixtureId: string };
  MatchRecord: { fixtureId: string };
  EnterResult: { fixtureId: string };
  PlayerFairness: { playerId: string; seasonId: string };
  Seasons: undefined;
  SeasonForm: { seasonId?: string };
  ArchivedPlayers: undefined;
  Backup: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The interface merges with the library's.
    interface RootParamList extends StackRoutes {}
  }
}
