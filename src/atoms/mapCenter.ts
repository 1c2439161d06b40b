import {atom} from 'jotai';

import {BRUSSELS_CENTER} from '@/domain/geometry';

/** The centre of the Map screen's viewport. Only that screen writes it. */
export const mapCenterAtom = atom(BRUSSELS_CENTER);
