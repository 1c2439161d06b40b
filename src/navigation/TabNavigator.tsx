import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {MapScreen} from '@/screens/MapScreen';
import {ProfileScreen} from '@/screens/ProfileScreen';

import type {TabParamList} from './routeParams';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
