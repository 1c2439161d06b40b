import {createFakeServices} from '@test/fakeServices';
import {
  createMeasurementInput,
  createPendingActions,
  createPhotoInput,
  createPlaceInput,
  createRenameInput,
} from '@test/fixtures/actions';
import {createPlace, fixturePlaces} from '@test/fixtures/places';

import {applyActionsToPlace, applyActionsToPlaces} from './applyActions';
import {applyMeasurement} from './applyMeasurement';

const place = fixturePlaces.accessible;
const current = place.currentMeasurement;
const LATER_TIME = '2030-01-01T00:00:00Z';

describe('applyMeasurement', () => {
  it('keeps the entrance when only the toilet is measured', () => {
    expect(
      applyMeasurement(current, LATER_TIME, {toiletAccessible: false}),
    ).toMatchObject({doorWidthCm: 78, toiletAccessible: false});
  });

  it('does not mix the values of one group', () => {
    expect(
      applyMeasurement(current, LATER_TIME, {stepHeightCm: 0}),
    ).toMatchObject({doorWidthCm: null, stepHeightCm: 0});
  });

  it('ignores a measurement that is older than the current one', () => {
    expect(
      applyMeasurement(current, '2020-01-01T00:00:00Z', {doorWidthCm: 60}),
    ).toEqual(current);
  });

  it('makes a group unknown when its current measurement is deleted', () => {
    expect(
      applyMeasurement(current, current.entrance!.measuredAt, {}),
    ).toMatchObject({doorWidthCm: null, entrance: null});
  });
});

describe('applyActionsToPlaces', () => {
  it('adds a pending place with its pending measurement', () => {
    const input = createPlaceInput();
    const actions = createPendingActions(
      input,
      createMeasurementInput(input.place),
    );

    expect(applyActionsToPlaces([], actions)).toMatchObject([
      {name: 'Café Lumen', currentMeasurement: {doorWidthCm: 78}},
    ]);
  });

  it('does not add a pending place that the server already returned', () => {
    const input = createPlaceInput();

    expect(
      applyActionsToPlaces(
        [createPlace(input.payload)],
        createPendingActions(input),
      ),
    ).toHaveLength(1);
  });

  it('removes a place with a pending delete', () => {
    const actions = createPendingActions({
      type: 'place.delete',
      payload: place,
      place,
    });

    expect(applyActionsToPlaces([place], actions)).toEqual([]);
  });
});

describe('applyActionsToPlace', () => {
  it('drops the translations of a changed name', () => {
    const actions = createPendingActions(createRenameInput(place, 'Lumen'));

    expect(
      applyActionsToPlace({...place, localizedNames: {en: 'Orla'}}, actions)
        ?.localizedNames,
    ).toEqual({});
  });

  it('adds a pending photo once when it is applied twice', () => {
    const actions = createPendingActions(
      createPhotoInput(createFakeServices(), place),
    );

    expect(
      applyActionsToPlace(place, [...actions, ...actions])?.photos,
    ).toHaveLength(1);
  });

  it('ignores a failed action', () => {
    const [action] = createPendingActions(createRenameInput(place, 'Lumen'));

    expect(
      applyActionsToPlace(place, [{...action!, status: 'failed'}]),
    ).toEqual(place);
  });
});
