import type {CategoryId} from '@/api/generated';

const CATEGORY_IDS = {
  restaurant: 1,
  bar: 2,
  museum: 3,
  toilet: 4,
  shop: 5,
  parking: 6,
  hospital: 7,
  pharmacy: 8,
  transit_stop: 9,
  station: 10,
  bench: 11,
  company: 12,
  obstacle: 13,
  viewpoint: 14,
  food_shop: 15,
  hotel: 16,
  bank: 17,
  healthcare: 18,
  public_service: 19,
  culture: 20,
  sport: 21,
  park: 22,
  education: 23,
  place_of_worship: 24,
} as const satisfies Record<string, CategoryId>;

export type CategoryKey = keyof typeof CATEGORY_IDS;

export type Category = {
  id: CategoryId;
  key: CategoryKey;
  /** When false, doorWidthCm is the narrowest passage on the way in. */
  hasEntrance: boolean;
  isParking: boolean;
};

const KEYS_WITHOUT_ENTRANCE: readonly CategoryKey[] = [
  'parking',
  'transit_stop',
  'bench',
  'obstacle',
  'viewpoint',
  'park',
];

/** Sorted by id. Bundled, because the filter and the fit must work offline at first launch. */
export const CATEGORIES: readonly Category[] = (
  Object.keys(CATEGORY_IDS) as CategoryKey[]
).map(key => ({
  id: CATEGORY_IDS[key],
  key,
  hasEntrance: !KEYS_WITHOUT_ENTRANCE.includes(key),
  isParking: key === 'parking',
}));

export function getCategory(categoryId: CategoryId): Category {
  const category = CATEGORIES[categoryId - 1];
  if (!category) {
    throw new RangeError(
      `categoryId must be 1 to ${CATEGORIES.length}, got ${categoryId}`,
    );
  }
  return category;
}

export function getCategoryId(key: CategoryKey): CategoryId {
  return CATEGORY_IDS[key];
}
