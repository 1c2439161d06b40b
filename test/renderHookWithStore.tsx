import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {renderHook} from '@testing-library/react-native';
import {Provider} from 'jotai';
import {I18nextProvider} from 'react-i18next';

import {i18nAtom} from '@/atoms/i18n';
import {queryClientAtom} from '@/atoms/queryClient';
import type {AppStore} from '@/atoms/services';

export function renderHookWithStore<Result>(
  store: AppStore,
  useHook: () => Result,
) {
  return renderHook(useHook, {
    wrapper: ({children}) => (
      <Provider store={store}>
        <QueryClientProvider client={store.get(queryClientAtom)}>
          <I18nextProvider i18n={store.get(i18nAtom)}>
            <NavigationContainer>{children}</NavigationContainer>
          </I18nextProvider>
        </QueryClientProvider>
      </Provider>
    ),
  });
}
