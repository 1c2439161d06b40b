import {fireEvent, screen} from '@testing-library/react-native';

import type {PlaceDetail} from '@/api/generated';

import type {FakeServices} from './fakeServices';
import {createPlace} from './fixtures/places';
import {openPlaceSheet} from './openPlace';
import {createOnboardedServices} from './renderApp';
import {storeSession} from './storeSession';

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await fireEvent.press(await screen.findByRole('button', {name}));
  }
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Renders the app, signed in by default, and opens Measure from the Place sheet. */
export async function openMeasure(
  place: PlaceDetail = createPlace(),
  services?: FakeServices,
) {
  const renderedServices = await openPlaceSheet(
    place,
    services ?? (await storeSession(createOnboardedServices())),
  );
  await pressButtons(/^Measure( it)?$/);
  return renderedServices;
}

/** Saves from the review, and returns the record that reaches the API. */
export async function saveMeasurement({fakeApi}: FakeServices) {
  await pressButtons('Save measurement');
  await screen.findByText('Published for everyone');
  return fakeApi.database.measurements[0];
}
