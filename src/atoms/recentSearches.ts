import {atom} from 'jotai';
import {z} from 'zod';

import {createPersistedAtom} from './createPersistedAtom';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Newest first. Only the text is stored, because a stored fit could be out of date. */
export const recentSearchesAtom = createPersistedAtom(
  {key: 'recentSearches', version: 1, schema: z.array(z.string())},
  [],
);

export const addRecentSearchAtom = atom(null, (get, set, text: string) => {
  const otherTexts = get(recentSearchesAtom).filter(
    recentText => recentText.toLowerCase() !== text.toLowerCase(),
  );
  set(
    recentSearchesAtom,
    [text, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT),
  );
});
