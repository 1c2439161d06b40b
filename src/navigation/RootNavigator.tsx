import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';
import {useReducedMotion} from 'react-native-reanimated';

import {connectivityAtom} from '@/atoms/connectivity';
import {hasSeenOnboardingAtom} from '@/atoms/preferences';
import {BackgroundTasks} from '@/components/BackgroundTasks';
import {OsmLinkTasks} from '@/components/osm/OsmLinkTasks';
import {AboutScreen} from '@/screens/AboutScreen';
import {AccountScreen} from '@/screens/AccountScreen';
import {AddPhotosScreen} from '@/screens/AddPhotosScreen';
import {AddPlaceScreen} from '@/screens/AddPlaceScreen';
import {CategoryFilterScreen} from '@/screens/CategoryFilterScreen';
import {EditPlaceScreen} from '@/screens/EditPlaceScreen';
import {LicensesScreen} from '@/screens/LicensesScreen';
import {MeasureNearbyScreen} from '@/screens/MeasureNearbyScreen';
import {MeasureScreen} from '@/screens/MeasureScreen';
import {ModerationPlaceScreen} from '@/screens/ModerationPlaceScreen';
import {ModerationScreen} from '@/screens/ModerationScreen';
import {OnboardingScreen} from '@/screens/OnboardingScreen';
import {OsmLinkScreen} from '@/screens/OsmLinkScreen';
import {ParkingListScreen} from '@/screens/ParkingListScreen';
import {PasswordResetScreen} from '@/screens/PasswordResetScreen';
import {PhotoViewerScreen} from '@/screens/PhotoViewerScreen';
import {PlaceDetailScreen} from '@/screens/PlaceDetailScreen';
import {ReportIssueScreen} from '@/screens/ReportIssueScreen';
import {RoutePlannerScreen} from '@/screens/RoutePlannerScreen';
import {SearchScreen} from '@/screens/SearchScreen';
import {SignInScreen} from '@/screens/SignInScreen';
import {SignUpScreen} from '@/screens/SignUpScreen';
import {SizesScreen} from '@/screens/SizesScreen';
import {ToiletListScreen} from '@/screens/ToiletListScreen';
import {defaultColors} from '@/theme/tokens';

import type {StackParamList} from './routeParams';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: defaultColors.background},
};

export function RootNavigator() {
  const hasSeenOnboarding = useAtomValue(hasSeenOnboardingAtom);
  const connectivity = useAtomValue(connectivityAtom);
  const isMotionReduced = useReducedMotion();

  // An offline first launch opens the map; the next online launch asks.
  if (!hasSeenOnboarding && connectivity === 'unknown') {
    return null;
  }
  const needsOnboarding = !hasSeenOnboarding && connectivity === 'online';

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        initialRouteName={needsOnboarding ? 'Onboarding' : 'Tabs'}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CategoryFilter" component={CategoryFilterScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="Sizes" component={SizesScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Measure" component={MeasureScreen} />
        <Stack.Screen name="AddPlace" component={AddPlaceScreen} />
        <Stack.Screen name="EditPlace" component={EditPlaceScreen} />
        <Stack.Screen name="AddPhotos" component={AddPhotosScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="ReportIssue" component={ReportIssueScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen
          name="ModerationPlace"
          component={ModerationPlaceScreen}
        />
        <Stack.Screen name="RoutePlanner" component={RoutePlannerScreen} />
        <Stack.Screen name="ParkingList" component={ParkingListScreen} />
        <Stack.Screen name="ToiletList" component={ToiletListScreen} />
        <Stack.Screen name="MeasureNearby" component={MeasureNearbyScreen} />
        <Stack.Screen name="OsmLink" component={OsmLinkScreen} />
      </Stack.Navigator>
      <OsmLinkTasks />
      <BackgroundTasks />
    </NavigationContainer>
  );
}
