import {screen, waitFor} from '@testing-library/react-native';

import type {PlaceDetail} from '@/api/generated';
import {
  createContributorServices,
  listRequestBodies,
  openContributeTab,
} from '@test/contribute';
import {enterText, selectOption} from '@test/controls';
import {moveMap} from '@test/FakeMapView';
import type {FakeServices} from '@test/fakeServices';
import {createPlace} from '@test/fixtures/places';
import {pressButton} from '@test/pressButton';

const UNSUPPORTED_HOURS = 'Mo-Fr 09:00-18:00; PH off';

async function openEditor(overrides: Partial<PlaceDetail> = {}) {
  const services = await openContributeTab(
    await createContributorServices(createPlace(overrides)),
  );
  await pressButton(/New place/);
  await pressButton('Edit');
  await screen.findByLabelText('Name');
  return services;
}

async function saveChanges(services: FakeServices) {
  await pressButton('Save changes');
  await waitFor(() =>
    expect(listRequestBodies(services, 'PATCH', '/places')).toHaveLength(1),
  );
  const {id: _id, ...changes} = listRequestBodies(
    services,
    'PATCH',
    '/places',
  )[0] as {id: string};
  return changes;
}

it('sends only the changed name', async () => {
  const services = await openEditor({
    openingHours: UNSUPPORTED_HOURS,
    foodType: 'belgian; tibetan',
  });

  await enterText('Name', 'Orla');

  expect(await saveChanges(services)).toEqual({name: 'Orla'});
});

it('clears unsupported hours on request', async () => {
  const services = await openEditor({openingHours: UNSUPPORTED_HOURS});

  await selectOption('Not sure');

  expect(await saveChanges(services)).toEqual({openingHours: null});
});

it('sends the remaining period after one is removed', async () => {
  const services = await openEditor({
    openingHours: 'Mo 09:00-12:00; Sa 10:00-16:00',
  });

  await pressButton('Remove opening times 1');

  expect(await saveChanges(services)).toEqual({openingHours: 'Sa 10:00-16:00'});
});

it('lets an unnamed restaurant stay unnamed', async () => {
  const services = await openEditor({name: ''});

  await enterText('Postcode', '');

  expect(await saveChanges(services)).toEqual({postalCode: null});
});

it('keeps typed values while the pin is moved', async () => {
  const services = await openEditor({openingHours: 'Mo 09:00-12:00'});
  await enterText('Closes', '13');

  await pressButton(/^Pin on the map/);
  await moveMap({center: {lat: 50.85, lng: 4.36}});
  await pressButton('Use this spot');

  expect(await saveChanges(services)).toEqual({
    openingHours: 'Mo 09:00-13:00',
    lat: 50.85,
    lng: 4.36,
  });
});
