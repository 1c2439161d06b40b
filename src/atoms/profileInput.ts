import {atom} from 'jotai';

/** The number of profile inputs whose typed text is invalid, and so not saved. */
export const invalidProfileInputCountAtom = atom(0);
