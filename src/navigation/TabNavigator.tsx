import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapIcon from 'lucide-react-native/icons/map';
import Ruler from 'lucide-react-native/icons/ruler';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import type {GlyphProps, IconComponent} from '@/components/Icon';
import {ContributeScreen} from '@/screens/ContributeScreen';
import {MapScreen} from '@/screens/MapScreen';
import {ProfileScreen} from '@/screens/ProfileScreen';
import {SavedScreen} from '@/screens/SavedScreen';

import type {TabParamList} from './routeParams';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  {name: 'Map', component: MapScreen, icon: MapIcon},
  {name: 'Saved', component: SavedScreen, icon: Bookmark},
  {name: 'Contribute', component: ContributeScreen, icon: Ruler},
  {name: 'Profile', component: ProfileScreen, icon: UserRound},
] as const;

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function createIconRenderer(Glyph: IconComponent) {
  return ({color, size}: GlyphProps) => <Glyph color={color} size={size} />;
}

export function TabNavigator() {
  const {t} = useTranslation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, component, icon}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: createIconRenderer(icon),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
