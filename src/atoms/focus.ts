import {atom} from 'jotai';
import type {RefObject} from 'react';
import type {HostInstance} from 'react-native';

/** A sheet returns screen reader focus to the control that opened it. */
export const lastPressedRefAtom = atom<RefObject<HostInstance | null>>({
  current: null,
});
