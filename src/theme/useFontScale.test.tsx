import {renderHook} from '@testing-library/react-native';
import {Provider} from 'jotai';
import {Dimensions} from 'react-native';

import {textScaleAtom} from '@/atoms/preferences';
import {createAppStore} from '@/atoms/services';
import {createFakeServices} from '@test/fakeServices';

import {useIsCompactHeight} from './useIsCompactHeight';
import {useIsLargeText} from './useIsLargeText';

it.each([
  [1.3, 1, {isLargeText: false, isCompactHeight: false}],
  [1, 1.3, {isLargeText: false, isCompactHeight: false}],
  [1.3, 1.3, {isLargeText: true, isCompactHeight: false}],
  [1.3, 1.5, {isLargeText: true, isCompactHeight: true}],
])(
  'system scale %d times app scale %d gives %j',
  async (fontScale, textScale, expected) => {
    Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale}});
    const store = createAppStore(createFakeServices());
    store.set(textScaleAtom, textScale);

    const {result} = await renderHook(
      () => ({
        isLargeText: useIsLargeText(),
        isCompactHeight: useIsCompactHeight(),
      }),
      {wrapper: ({children}) => <Provider store={store}>{children}</Provider>},
    );

    expect(result.current).toEqual(expected);
  },
);
