import type {
  CategoryId,
  PlaceRecord,
  PlaceSummary,
  SearchResult,
} from '@/api/generated';
import {calculateDistanceM, type LatLng} from '@/domain/geometry';

const MAX_RESULT_COUNT = 20;

export type SearchablePlace = PlaceSummary | PlaceRecord;

/** A SearchResult whose place can be a summary, which is all that a cached tile has. */
export type SearchMatch = Omit<SearchResult, 'place'> & {
  place: SearchablePlace | null;
};

type SearchOptions = {
  text: string;
  proximity: LatLng;
  categoryLabels: ReadonlyMap<CategoryId, string>;
};

/** Ignores case and accents, and turns punctuation into spaces. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s'’`.,&/()_-]+/g, ' ');
}

function createMatch(place: SearchablePlace): SearchMatch {
  const {name, localizedNames, lat, lng} = place;
  return {
    type: 'place',
    label: name,
    localizedLabels: localizedNames,
    postalCode: null,
    city: null,
    localizedCities: {},
    lat,
    lng,
    place,
  };
}

/** Returns the nearest places whose names, address or category contain every word of text. */
export function searchPlaces(
  places: readonly SearchablePlace[],
  {text, proximity, categoryLabels}: SearchOptions,
): SearchMatch[] {
  const words = normalizeText(text).split(' ').filter(Boolean);
  return places
    .filter(place => {
      const fields = [
        place.name,
        ...Object.values(place.localizedNames),
        place.functionType,
        categoryLabels.get(place.categoryId),
        'address' in place ? place.address : null,
      ];
      const placeText = normalizeText(fields.join('|')).replaceAll(' ', '');
      return words.length > 0 && words.every(word => placeText.includes(word));
    })
    .sort(
      (a, b) =>
        calculateDistanceM(proximity, a) - calculateDistanceM(proximity, b),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map(createMatch);
}
