import {createPendingActions} from '@test/createPendingActions';
import {createFakeServices} from '@test/fakeServices';
import {
  createMeasurementInput,
  createPhotoInput,
  createPlaceInput,
  createRenameInput,
} from '@test/fixtures/actions';
import {createPlace, fixturePlaces} from '@test/fixtures/places';

import {applyActionsToPlace, applyActionsToPlaces} from './applyActions';

const place = fixturePlaces.accessible;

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
