import {fireEvent, screen} from '@testing-library/react-native';

import type {PlaceDetail} from '@/api/generated';

import type {FakeServices} from './fakeServices';
import {createOnboardedServices, renderApp} from './renderApp';

/** Renders the app with place as its only place, and presses its marker. place needs a name. */
export async function openPlaceSheet(
  place: PlaceDetail,
  services: FakeServices = createOnboardedServices(),
) {
  services.fakeApi.database.places = [place];
  await renderApp(services);
  await fireEvent.press(
    await screen.findByLabelText(`${place.name}, `, {exact: false}),
  );
  return services;
}

export async function openPlaceDetail(
  place: PlaceDetail,
  services: FakeServices = createOnboardedServices(),
) {
  await openPlaceSheet(place, services);
  await fireEvent.press(screen.getByRole('button', {name: 'Details'}));
  await screen.findByRole('button', {name: 'Back'});
  return services;
}
