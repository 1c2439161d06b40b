import {atom} from 'jotai';
import {z} from 'zod';

import {zCategoryId} from '@/api/generated/zod.gen';
import {CATEGORIES, getCategoryId} from '@/domain/categories';
import {type FitFilter, SORT_ORDERS} from '@/domain/placeFilter';

import {createPersistedAtom} from './createPersistedAtom';

export const ALL_CATEGORY_IDS = CATEGORIES.map(({id}) => id);

export const selectedCategoryIdsAtom = createPersistedAtom(
  {key: 'selectedCategoryIds', version: 1, schema: z.array(zCategoryId)},
  ALL_CATEGORY_IDS,
);

export const fitFilterAtom = atom<FitFilter>('all');

/** While true, the map shows parking instead of the selected categories. */
export const isParkingOnlyAtom = atom(false);

export const visibleCategoryIdsAtom = atom(get =>
  get(isParkingOnlyAtom)
    ? [getCategoryId('parking')]
    : get(selectedCategoryIdsAtom),
);

export const isFilteredAtom = atom(
  get =>
    get(fitFilterAtom) !== 'all' ||
    get(visibleCategoryIdsAtom).length < ALL_CATEGORY_IDS.length,
);

export const resetFiltersAtom = atom(null, (_get, set) => {
  set(selectedCategoryIdsAtom, ALL_CATEGORY_IDS);
  set(fitFilterAtom, 'all');
  set(isParkingOnlyAtom, false);
});

export const sortOrderAtom = createPersistedAtom(
  {key: 'sortOrder', version: 1, schema: z.enum(SORT_ORDERS)},
  'distance',
);
