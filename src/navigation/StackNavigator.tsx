import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PlayerFairnessScreen } from '@/screens/fairness/PlayerFairnessScreen';
import { FixtureDetailScreen } from '@/screens/fixtures/FixtureDetailScreen';
import { FixtureFormScreen } from '@/screens/fixtures/FixtureFormScreen';
import { TournamentDayScreen } from '@/screens/fixtures/tournament/TournamentDayScreen';
import { TournamentDayFormScreen } from '@/screens/fixtures/tournament/TournamentDayFormScreen';
import { LiveMatchScreen } from '@/screens/match/live/LiveMatchScreen';
import { EnterResultScreen } from '@/screens/match/record/EnterResultScreen';
import { MatchRecordScreen } from '@/screens/match/record/MatchRecordScreen';
import { PostMatchScreen } from '@/screens/match/record/PostMatchScreen';
import { RotaPreviewScreen } from '@/screens/rota/RotaPreviewScreen';
import { RotaSettingsScreen } from '@/screens/rota/RotaSettingsScreen';
import { ArchivedPlayersScreen } from '@/screens/settings/ArchivedPlayersScreen';
import { BackupScreen } from '@/screens/settings/BackupScreen';
import { SeasonFormScreen } from '@/screens/settings/SeasonFormScreen';
import { SeasonsScreen } from '@/screens/settings/SeasonsScreen';
import { PasteSquadScreen } from '@/screens/squad/paste/PasteSquadScreen';
import { PlayerFormScreen } from '@/screens/squad/PlayerFormScreen';
import { PlayerProfileScreen } from '@/screens/squad/profile/PlayerProfileScreen';
import { TeamFormScreen } from '@/screens/team/TeamFormScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="TeamForm" component={TeamFormScreen} />
      <Stack.Screen name="PlayerForm" component={PlayerFormScreen} />
      <Stack.Screen name="PasteSquad" component={PasteSquadScreen} />
      <Stack.Screen name="PlayerProfile" component={PlayerProfileScreen} />
      <Stack.Screen name="FixtureForm" component={FixtureFormScreen} />
      <Stack.Screen name="FixtureDetail" component={FixtureDetailScreen} />
      <Stack.Screen name="TournamentDayForm" component={TournamentDayFormScreen} />
      <Stack.Screen name="TournamentDay" component={TournamentDayScreen} />
      <Stack.Screen name="RotaSettings" component={RotaSettingsScreen} />
      <Stack.Screen name="RotaPreview" component={RotaPreviewScreen} />
      <Stack.Screen name="LiveMatch" component={LiveMatchScreen} />
      <Stack.Screen name="PostMatch" component={PostMatchScreen} />
      <Stack.Screen name="MatchRecord" component={MatchRecordScreen} />
      <Stack.Screen name="EnterResult" component={EnterResultScreen} />
      <Stack.Screen name="PlayerFairness" component={PlayerFairnessScreen} />
      <Stack.Screen name="Seasons" component={SeasonsScreen} />
      <Stack.Screen name="SeasonForm" component={SeasonFormScreen} />
      <Stack.Screen name="ArchivedPlayers" component={ArchivedPlayersScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
    </Stack.Navigator>
  );
}
