import type {PlaceDetail} from '@/api/generated';
import {createPlace} from '@test/fixtures/places';

import {getCategoryId} from './categories';
import {
  calculatePlaceChanges,
  createPlaceFormSchema,
  createPlaceFormValues,
  isSurveyedPosition,
  type PlaceFormValues,
} from './placeForm';

function parseEditedForm(place: PlaceDetail, edits: Partial<PlaceFormValues>) {
  return createPlaceFormSchema(place).safeParse({
    ...createPlaceFormValues(place),
    ...edits,
  });
}

function listErrorCodes(place: PlaceDetail, edits: Partial<PlaceFormValues>) {
  const issues = parseEditedForm(place, edits).error?.issues ?? [];
  return issues.map(({message}) => message);
}

it.each([
  [10, true],
  [11, false],
  [0, false],
  [-1, false],
  [undefined, false],
])('isSurveyedPosition for accuracyM %s returns %s', (accuracyM, expected) => {
  expect(isSurveyedPosition({lat: 50, lng: 4, accuracyM})).toBe(expected);
});

describe('name', () => {
  it('is required for a restaurant that had one', () => {
    expect(listErrorCodes(createPlace(), {name: ' '})).toEqual([
      'nameRequired',
    ]);
  });

  it('is optional for a restaurant that had none', () => {
    expect(listErrorCodes(createPlace({name: ''}), {})).toEqual([]);
  });

  it('is required when an unnamed restaurant becomes a bar', () => {
    expect(
      listErrorCodes(createPlace({name: ''}), {
        categoryId: getCategoryId('bar'),
      }),
    ).toEqual(['nameRequired']);
  });

  it('is refused above the length limit of the API', () => {
    expect(listErrorCodes(createPlace(), {name: 'a'.repeat(1000)})).toEqual([
      'tooLong',
    ]);
  });
});

it.each([
  [{weekdays: [], opens: '9', closes: '18'}, ['daysRequired']],
  [{weekdays: [0], opens: '9', closes: '25'}, ['invalidTime']],
  [{weekdays: [0], opens: '9', closes: '9:00'}, ['sameTime']],
  [{weekdays: [0], opens: '0', closes: '24'}, []],
])('validates the period %j with the errors %j', (period, expectedCodes) => {
  expect(
    listErrorCodes(createPlace(), {
      openingHours: {mode: 'weekly', periods: [period]},
    }),
  ).toEqual(expectedCodes);
});

it.each([null, 'Mo-Fr 09:00-18:00; PH off', 'Mo,Tu 09:00-18:00; Su off'])(
  'omits the unedited openingHours %j from the changes',
  openingHours => {
    const place = createPlace({openingHours});
    const {lat, lng} = place;
    const fields = parseEditedForm(place, {name: 'Orla'}).data!;
    const {mode} = createPlaceFormValues(place).openingHours;

    expect(calculatePlaceChanges(place, {...fields, lat, lng}, mode)).toEqual({
      name: 'Orla',
    });
  },
);
