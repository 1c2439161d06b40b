import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, renderHook} from '@testing-library/react-native';
import {Provider as StoreProvider} from 'jotai';

import {createAppStore} from '@/atoms/services';
import type {StackParamList} from '@/navigation/routeParams';
import {issueTokens} from '@test/fakeApi/tokenHandlers';
import {createFakeServices} from '@test/fakeServices';
import {fixtureAccounts} from '@test/fixtures/accounts';
import {storeSession} from '@test/storeSession';

import {useCompleteSignIn} from './useCompleteSignIn';
import {useRequireSignIn} from './useRequireSignIn';

const Stack = createNativeStackNavigator<StackParamList>();
const navigation = createNavigationContainerRef<StackParamList>();

function EmptyScreen() {
  return null;
}

function listRouteNames() {
  return navigation.getRootState()?.routes.map(({name}) => name);
}

/** Requires a sign-in to open About, and returns a function that completes it. */
async function requestProtectedScreen(services = createFakeServices()) {
  const store = createAppStore(services);
  const {result} = await renderHook(
    () => ({
      requireSignIn: useRequireSignIn(),
      completeSignIn: useCompleteSignIn(),
    }),
    {
      wrapper: ({children}) => (
        <StoreProvider store={store}>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator>
              <Stack.Screen name="Tabs">{() => children}</Stack.Screen>
              <Stack.Screen name="SignIn" component={EmptyScreen} />
              <Stack.Screen name="SignUp" component={EmptyScreen} />
              <Stack.Screen name="About" component={EmptyScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </StoreProvider>
      ),
    },
  );
  await act(() =>
    result.current.requireSignIn('measure', () => navigation.navigate('About')),
  );
  const tokens = issueTokens(
    services.fakeApi.database,
    fixtureAccounts.contributor,
  );
  return () => act(() => result.current.completeSignIn(tokens, 'Signed in'));
}

it('runs the action at once when signed in', async () => {
  await requestProtectedScreen(await storeSession(createFakeServices()));

  expect(listRouteNames()).toEqual(['Tabs', 'About']);
});

it('runs the action after a sign-up, without the sign-in screens in the stack', async () => {
  const completeSignIn = await requestProtectedScreen();
  await act(() => navigation.navigate('SignUp'));
  expect(listRouteNames()).toEqual(['Tabs', 'SignIn', 'SignUp']);

  await completeSignIn();

  expect(listRouteNames()).toEqual(['Tabs', 'About']);
});

it('drops the action when SignIn is closed before the response arrives', async () => {
  const completeSignIn = await requestProtectedScreen();
  await act(() => navigation.goBack());

  await completeSignIn();

  expect(listRouteNames()).toEqual(['Tabs']);
});
