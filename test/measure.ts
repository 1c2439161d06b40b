import {screen} from '@testing-library/react-native';

import type {PlaceDetail} from '@/api/generated';

import type {FakeServices} from './fakeServices';
import {createPlace} from './fixtures/places';
import {openPlaceSheet} from './openPlace';
import {pressButton} from './pressButton';
import {createOnboardedServices} from './renderApp';
import {storeSession} from './storeSession';

/** Renders the app, signed in by default, and opens Measure from the Place sheet. */
export async function openMeasure(
  place: PlaceDetail = createPlace(),
  services?: FakeServices,
) {
  const renderedServices = await openPlaceSheet(
    place,
    services ?? (await storeSession(createOnboardedServices())),
  );
  await pressButton(/^Measure( it)?$/);
  return renderedServices;
}

/** Saves from the review, and returns the record that reaches the API. */
export async function saveMeasurement({fakeApi}: FakeServices) {
  await pressButton('Save measurement');
  await screen.findByText('Published for everyone');
  return fakeApi.database.measurements[0];
}
