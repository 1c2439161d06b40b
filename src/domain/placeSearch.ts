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

type SearchIndex = {place: SearchablePlace; normalizedText: string}[];

/** Ignores case, accents and ligatures, and turns punctuation into spaces. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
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

/** Normalises the names, function type, category and addresses of each place once, for many searches. */
export function createSearchIndex(
  places: readonly SearchablePlace[],
  categoryLabels: ReadonlyMap<CategoryId, string>,
  functionTypeLabels: ReadonlyMap<string | null, string>,
): SearchIndex {
  return places.map(place => {
    const fields = [
      place.name,
      ...Object.values(place.localizedNames),
      place.functionType,
      functionTypeLabels.get(place.functionType),
      categoryLabels.get(place.categoryId),
      ...('address' in place
        ? [place.address, ...Object.values(place.localizedAddresses)]
        : []),
    ];
    const normalizedText = normalizeText(fields.join('|')).replaceAll(' ', '');
    return {place, normalizedText};
  });
}

/** Returns the nearest places whose indexed text contains every word of text. */
export function searchPlaces(
  searchIndex: SearchIndex,
  text: string,
  proximity: LatLng,
): SearchMatch[] {
  const words = normalizeText(text).split(' ').filter(Boolean);
  if (words.length === 0) {
    return [];
  }
  return searchIndex
    .filter(({normalizedText}) =>
      words.every(word => normalizedText.includes(word)),
    )
    .map(({place}) => ({
      place,
      distanceM: calculateDistanceM(proximity, place),
    }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, MAX_RESULT_COUNT)
    .map(({place}) => createMatch(place));
}
