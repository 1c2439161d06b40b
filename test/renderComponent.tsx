import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import {Provider as StoreProvider} from 'jotai';
import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {i18nAtom} from '@/atoms/i18n';
import {createAppStore} from '@/atoms/services';
import {ThemeProvider} from '@/theme/ThemeProvider';

import {createFakeServices} from './fakeServices';

const Stack = createNativeStackNavigator();

/** Renders one shared component as the only screen. Screens use renderApp. */
export async function renderComponent(element: ReactElement) {
  const services = createFakeServices();
  const store = createAppStore(services);

  function Providers({children}: PropsWithChildren) {
    return (
      <StoreProvider store={store}>
        <I18nextProvider i18n={store.get(i18nAtom)}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
              <ThemeProvider>
                <NavigationContainer>
                  <Stack.Navigator screenOptions={{headerShown: false}}>
                    <Stack.Screen name="Component">
                      {() => children}
                    </Stack.Screen>
                  </Stack.Navigator>
                </NavigationContainer>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    );
  }

  await render(element, {wrapper: Providers});
  return store;
}
