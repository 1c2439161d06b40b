import {match, P} from 'ts-pattern';

import type {PhotoSummary, PlaceDetail, PlaceSummary} from '@/api/generated';

import {applyMeasurement, EMPTY_MEASUREMENT} from './applyMeasurement';
import type {ActionOfType, PendingAction} from './pendingAction';

type PlaceData = PlaceSummary & Partial<PlaceDetail>;

export function createPendingPlace({
  payload,
  createdAt,
}: ActionOfType<'place.create'>): PlaceDetail {
  return {
    localizedNames: {},
    functionType: null,
    foodType: null,
    address: null,
    localizedAddresses: {},
    city: null,
    localizedCities: {},
    postalCode: null,
    openingHours: null,
    phone: null,
    website: null,
    details: {},
    osmId: null,
    osmWheelchairTag: null,
    status: 'active',
    isDisputed: false,
    isMeasurementQuestioned: false,
    currentMeasurement: EMPTY_MEASUREMENT,
    thumbnailPhotoId: null,
    photos: [],
    contributorCount: 0,
    lastVerifiedAt: null,
    createdAt,
    updatedAt: createdAt,
    ...payload,
  };
}

function calculateChanges(
  place: PlaceData,
  action: PendingAction,
): Partial<PlaceDetail> {
  // A summary has no photos field, and must not gain an incomplete one.
  const changePhotos = (update: (photos: PhotoSummary[]) => PhotoSummary[]) =>
    place.photos && {photos: update(place.photos)};
  const isOtherPhoto = ({id}: PhotoSummary) => id !== action.payload.id;

  return match(action)
    .returnType<Partial<PlaceDetail>>()
    .with({type: 'place.update'}, ({payload}) => ({
      ...payload,
      ...('name' in payload && {localizedNames: {}}),
      ...('address' in payload && {localizedAddresses: {}}),
      ...('city' in payload && {localizedCities: {}}),
    }))
    .with(
      {type: P.union('measurement.create', 'measurement.update')},
      ({payload}) => ({
        currentMeasurement: applyMeasurement(
          place.currentMeasurement,
          payload.measuredAt,
          payload,
        ),
        ...(place.contributorCount === 0 && {
          contributorCount: 1,
          lastVerifiedAt: payload.measuredAt,
        }),
      }),
    )
    .with({type: 'measurement.delete'}, ({payload}) => ({
      currentMeasurement: applyMeasurement(
        place.currentMeasurement,
        payload.measuredAt,
        {},
      ),
    }))
    .with({type: 'photo.create'}, ({payload, createdAt}) => ({
      thumbnailPhotoId: place.thumbnailPhotoId ?? payload.id,
      ...changePhotos(photos => [
        {...payload, createdAt},
        ...photos.filter(isOtherPhoto),
      ]),
    }))
    .with({type: 'photo.update'}, ({payload}) => ({
      ...changePhotos(photos =>
        photos.map(photo =>
          isOtherPhoto(photo) ? photo : {...photo, ...payload},
        ),
      ),
    }))
    .with({type: 'photo.delete'}, ({payload}) => ({
      ...(place.thumbnailPhotoId === payload.id && {thumbnailPhotoId: null}),
      ...changePhotos(photos => photos.filter(isOtherPhoto)),
    }))
    .otherwise(() => ({}));
}

/** Returns place as it will be once actions are sent, or null when they delete it. */
export function applyActionsToPlace<Place extends PlaceData>(
  place: Place,
  actions: readonly PendingAction[],
): Place | null {
  const placeActions = actions.filter(
    action => action.place.id === place.id && action.status === 'pending',
  );
  if (placeActions.some(({type}) => type === 'place.delete')) {
    return null;
  }
  return placeActions.reduce(
    (result, action) => ({...result, ...calculateChanges(result, action)}),
    place,
  );
}

/** Also adds every place that actions create, so the caller filters the result by area. */
export function applyActionsToPlaces(
  places: readonly PlaceSummary[],
  actions: readonly PendingAction[],
): PlaceSummary[] {
  const changedIds = new Set(actions.map(({place}) => place.id));
  const existingIds = new Set(
    places.filter(({id}) => changedIds.has(id)).map(({id}) => id),
  );
  const createdPlaces = actions.flatMap(action =>
    action.type === 'place.create' &&
    action.status === 'pending' &&
    !existingIds.has(action.payload.id)
      ? [createPendingPlace(action)]
      : [],
  );
  return [...places, ...createdPlaces]
    .map(place =>
      changedIds.has(place.id) ? applyActionsToPlace(place, actions) : place,
    )
    .filter(place => place !== null);
}
