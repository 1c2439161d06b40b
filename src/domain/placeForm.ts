import {z} from 'zod';

import type {CategoryId, PlaceDetail, PlaceUpdate} from '@/api/generated';
import {zCategoryId, zPlaceCreate} from '@/api/generated/zod.gen';

import {getCategory} from './categories';
import type {LatLng} from './geometry';
import {
  parseTime,
  parseWeeklyHours,
  serializeWeeklyHours,
  type WeeklyHours,
} from './weeklyHours';

export const DUPLICATE_RADIUS_M = 15;
const MAX_SURVEY_ACCURACY_M = 10;

/** accuracyM is set only for a device fix that was not moved afterwards. */
export type PickedPosition = LatLng & {accuracyM?: number};

/** The message of each issue of the form's schema. */
export type PlaceFormErrorCode =
  | 'categoryRequired'
  | 'nameRequired'
  | 'tooLong'
  | 'daysRequired'
  | 'invalidTime'
  | 'sameTime'
  | 'tooManyPeriods';

export function isSurveyedPosition({accuracyM}: PickedPosition): boolean {
  // iOS reports an invalid fix with a negative accuracy, and Android an unknown one with 0.
  return (
    accuracyM !== undefined &&
    accuracyM > 0 &&
    accuracyM <= MAX_SURVEY_ACCURACY_M
  );
}

export function isNameRequired(categoryId: CategoryId | null): boolean {
  return categoryId === null || getCategory(categoryId).hasEntrance;
}

function fitsTextLimit(text: string | null): boolean {
  return zPlaceCreate.shape.address.safeParse(text).success;
}

const textSchema = z.string().trim().refine(fitsTextLimit, 'tooLong');
const optionalTextSchema = textSchema.transform(text => text || null);

const hoursSchema = z
  .custom<WeeklyHours>()
  .superRefine((hours, context) => {
    if (hours.mode !== 'weekly') {
      return;
    }
    const addIssue = (message: PlaceFormErrorCode, path: PropertyKey[]) =>
      context.addIssue({code: 'custom', message, path});
    hours.periods.forEach((period, index) => {
      const opens = parseTime(period.opens);
      const closes = parseTime(period.closes);
      if (period.weekdays.length === 0) {
        addIssue('daysRequired', ['periods', index, 'weekdays']);
      }
      if (opens === null) {
        addIssue('invalidTime', ['periods', index, 'opens']);
      }
      if (closes === null || (closes === opens && opens !== '00:00')) {
        addIssue(closes ? 'sameTime' : 'invalidTime', [
          'periods',
          index,
          'closes',
        ]);
      }
    });
    if (!fitsTextLimit(serializeWeeklyHours(hours))) {
      addIssue('tooManyPeriods', ['mode']);
    }
  })
  .transform(serializeWeeklyHours);

/** editedPlace can be unnamed in any category, as imported places are, and may stay so. */
export function createPlaceFormSchema(editedPlace?: PlaceDetail) {
  return z
    .object({
      categoryId: zCategoryId
        .nullable()
        .refine(value => value !== null, 'categoryRequired'),
      name: textSchema,
      address: optionalTextSchema,
      postalCode: optionalTextSchema,
      city: optionalTextSchema,
      functionType: optionalTextSchema,
      foodType: optionalTextSchema,
      openingHours: hoursSchema,
    })
    .refine(
      ({name, categoryId}) =>
        name !== '' ||
        !isNameRequired(categoryId) ||
        (editedPlace?.name === '' && editedPlace.categoryId === categoryId),
      // `when` runs this check even if another field is invalid.
      {error: 'nameRequired', path: ['name'], when: () => true},
    );
}

type PlaceFormSchema = ReturnType<typeof createPlaceFormSchema>;
export type PlaceFormValues = z.input<PlaceFormSchema>;
export type PlaceFields = z.output<PlaceFormSchema>;

export function createPlaceFormValues(place?: PlaceDetail): PlaceFormValues {
  return {
    categoryId: place?.categoryId ?? null,
    name: place?.name ?? '',
    address: place?.address ?? '',
    postalCode: place?.postalCode ?? '',
    city: place?.city ?? '',
    functionType: place?.functionType ?? '',
    foodType: place?.foodType ?? '',
    openingHours: parseWeeklyHours(place?.openingHours ?? null),
  };
}

/** Returns only the fields that differ from place. Hours with the same meaning keep their text. */
export function calculatePlaceChanges(
  place: PlaceDetail,
  fields: PlaceFields & LatLng,
  hoursMode: WeeklyHours['mode'],
): PlaceUpdate {
  const initialHours = parseWeeklyHours(place.openingHours);
  const hasSameHours =
    hoursMode === initialHours.mode &&
    fields.openingHours === serializeWeeklyHours(initialHours);
  const values = hasSameHours
    ? {...fields, openingHours: place.openingHours}
    : fields;
  const fieldNames = Object.keys(values) as (keyof typeof values)[];
  return Object.fromEntries(
    fieldNames
      .filter(name => values[name] !== place[name])
      .map(name => [name, values[name]]),
  );
}
