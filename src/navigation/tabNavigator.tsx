import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {BuilderScreen} from '~/screens/builder';
import {DecksScreen} from '~/screens/decks';
import {MoreScreen} from '~/screens/more';
import {SessionScreen} from '~/screens/session';
import {StatsScreen} from '~/screens/stats';
import type {TabParamList} from './paramLists';
import {TabBar} from './tabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Decks" component={DecksScreen} />
      <Tabs.Screen name="Builder" component={BuilderScreen} />
      <Tabs.Screen name="Session" component={SessionScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
