import type {
  PlaceDetail,
  SearchResult,
  SearchTextData,
  SearchTextResponse,
} from '@/api/generated';

import {defineHandler, type FakeDatabase, type Handler} from './handler';

const IXELLES = {
  localizedLabels: {},
  postalCode: '1050',
  city: 'Ixelles',
  localizedCities: {},
  place: null,
};

export const fixtureAddress: SearchResult = {
  ...IXELLES,
  type: 'address',
  label: 'Rue du Tilleul 5',
  lat: 50.8301,
  lng: 4.3702,
};

export const fixturePostalCode: SearchResult = {
  ...IXELLES,
  type: 'postal_code',
  label: '1050 Ixelles',
  lat: 50.8275,
  lng: 4.3725,
};

function createPlaceResult(place: PlaceDetail): SearchResult {
  const {name, localizedNames, postalCode, city, localizedCities, lat, lng} =
    place;
  return {
    type: 'place',
    label: name,
    localizedLabels: localizedNames,
    postalCode,
    city,
    localizedCities,
    lat,
    lng,
    place,
  };
}

export function createSearchHandlers(database: FakeDatabase): Handler[] {
  return [
    defineHandler<SearchTextData, SearchTextResponse>(
      'GET',
      '/search',
      ({query}) => {
        const text = String(query.get('q')).toLowerCase();
        const placeResults = database.places
          .filter(({status}) => status === 'active')
          .map(createPlaceResult);
        return {
          items: [fixturePostalCode, fixtureAddress, ...placeResults].filter(
            ({label}) => label.toLowerCase().includes(text),
          ),
        };
      },
    ),
  ];
}
