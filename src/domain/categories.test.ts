import {CATEGORIES, getCategory, getCategoryId} from './categories';

it('lists the ids 1 to 24 in order', () => {
  expect(CATEGORIES.map(category => category.id)).toEqual(
    Array.from({length: 24}, (_value, index) => index + 1),
  );
});

it('returns the parking category for its id', () => {
  expect(getCategory(getCategoryId('parking'))).toEqual({
    id: 6,
    key: 'parking',
    hasEntrance: false,
    isParking: true,
  });
});
