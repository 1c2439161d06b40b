import {atom} from 'jotai';
import {z} from 'zod';

import {zPlaceReference, zPlaceSummary} from '@/api/generated/zod.gen';

import {createPersistedAtom} from './createPersistedAtom';

const savedPlaceSchema = zPlaceReference.omit({status: true}).extend({
  // Shown until the detail is cached. An invalid summary must not cost the bookmark.
  summary: zPlaceSummary.nullable().catch(null),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type SavablePlace = Omit<SavedPlace, 'summary'>;

/** Newest first. A damaged entry is dropped, and the others stay. */
export const savedPlacesAtom = createPersistedAtom<SavedPlace[]>(
  {
    key: 'savedPlaces',
    version: 1,
    schema: z
      .array(savedPlaceSchema.nullable().catch(null))
      .transform(entries => entries.filter(entry => entry !== null)),
  },
  [],
);

export const removeSavedPlaceAtom = atom(null, (get, set, placeId: string) =>
  set(
    savedPlacesAtom,
    get(savedPlacesAtom).filter(({id}) => id !== placeId),
  ),
);

/** Also stores the summary when place is a PlaceSummary or a PlaceDetail. */
export const savePlaceAtom = atom(null, (get, set, place: SavablePlace) =>
  set(savedPlacesAtom, [
    savedPlaceSchema.parse({...place, summary: place}),
    ...get(savedPlacesAtom).filter(({id}) => id !== place.id),
  ]),
);
