import {NavigationContext} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';
import type {ContextType} from 'react';

import {listAnnouncements} from '@test/announcements';

import {useAnnouncement} from './useAnnouncement';

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, ['No places match']],
  [false, []],
])(
  'on a screen whose focus is %s announces %j',
  async (isFocused, expected) => {
    const navigation = {isFocused: () => isFocused} as ContextType<
      typeof NavigationContext
    >;

    await renderHook(() => useAnnouncement('No places match'), {
      wrapper: ({children}) => (
        <NavigationContext value={navigation}>{children}</NavigationContext>
      ),
    });

    expect(listAnnouncements()).toEqual(expected);
  },
);
