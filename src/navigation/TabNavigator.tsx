import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FairnessScreen } from '@/screens/fairness/FairnessScreen';
import { FixturesScreen } from '@/screens/fixtures/FixturesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SquadScreen } from '@/screens/squad/SquadScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';
import { TeamGate } from '@/screens/team/TeamGate';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function FixturesTab(): ReactElement {
  return (
    <TeamGate
      title="Fixtures"
      illustration="calendar"
      emptyMessage="Your matches and their rotas will show here."
      screen={FixturesScreen}
    />
  );
}

function SquadTab(): ReactElement {
  return (
    <TeamGate title="Squad" illustration="shirt" emptyMessage="Your players will show here." screen={SquadScreen} />
  );
}

function StatsTab(): ReactElement {
  return (
    <TeamGate
      title="Stats"
      illustration="chart"
      emptyMessage="Results, goals and minutes will show here."
      screen={StatsScreen}
    />
  );
}

function FairnessTab(): ReactElement {
  return (
    <TeamGate
      title="Fairness"
      illustration="scales"
      emptyMessage="Each child’s share of the season will show here."
      screen={FairnessScreen}
    />
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Fixtures" component={FixturesTab} />
      <Tabs.Screen name="Squad" component={SquadTab} />
      <Tabs.Screen name="Stats" component={StatsTab} />
      <Tabs.Screen name="Fairness" component={FairnessTab} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
