import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useMembership } from '../features/account/AccountContext';
import { MeScreen } from '../features/account/screens/MeScreen';
import { FeedScreen } from '../features/feed/screens/FeedScreen';
import { GoalListScreen } from '../features/goals/screens/GoalListScreen';
import { usePendingInviteNavigation } from '../features/invites/inviteLinks';
import { LeaderboardScreen } from '../features/leaderboard/screens/LeaderboardScreen';
import { LogScreen } from '../features/log/screens/LogScreen';
import { LinkedPlayersScreen } from '../features/players/screens/LinkedPlayersScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  const { isParent } = useMembership();
  usePendingInviteNavigation();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      {isParent ? (
        <Tab.Screen name="Players" component={LinkedPlayersScreen} />
      ) : (
        <Tab.Screen name="Log" component={LogScreen} />
      )}
      <Tab.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Tab.Screen name="Goals" component={GoalListScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
