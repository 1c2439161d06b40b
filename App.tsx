import './global.css';

import {QueryClientProvider} from '@tanstack/react-query';
import {Provider as StoreProvider, useAtomValue} from 'jotai';
import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {i18nAtom} from '@/atoms/i18n';
import {queryClientAtom} from '@/atoms/queryClient';
import {createAppStore} from '@/atoms/services';
import {AppErrorBoundary} from '@/components/AppErrorBoundary';
import {ToastHost} from '@/components/ToastHost';
import {RootNavigator} from '@/navigation/RootNavigator';
import type {Services} from '@/services/types';
import {ThemeProvider} from '@/theme/ThemeProvider';

export function App({services}: {services: Services}) {
  const [store] = useState(() => createAppStore(services));
  const queryClient = store.get(queryClientAtom);
  const i18n = useAtomValue(i18nAtom, {store});

  // Android remounts App in the same JavaScript runtime when it recreates the activity.
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
              <ThemeProvider>
                <AppErrorBoundary>
                  <RootNavigator />
                  <ToastHost />
                </AppErrorBoundary>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </StoreProvider>
  );
}
