import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {PlaceDetail} from '@/api/generated';
import {
  createContributorServices,
  listRequestBodies,
  openContributeTab,
  pressControl,
} from '@test/contribute';
import {moveMap} from '@test/FakeMapView';
import type {FakeServices} from '@test/fakeServices';
import {createPlace} from '@test/fixtures/places';

const UNSUPPORTED_HOURS = 'Mo-Fr 09:00-18:00; PH off';

async function openEditor(overrides: Partial<PlaceDetail> = {}) {
  const services = await openContributeTab(
    await createContributorServices(createPlace(overrides)),
  );
  await pressControl('button', /New place/);
  await pressControl('button', 'Edit');
  await screen.findByLabelText('Name');
  return services;
}

async function saveChanges(services: FakeServices) {
  await pressControl('button', 'Save changes');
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

it.each([null, UNSUPPORTED_HOURS, 'Mo,Tu 09:00-18:00; Su off'])(
  'sends only the changed name when openingHours is %j',
  async openingHours => {
    const services = await openEditor({
      openingHours,
      foodType: 'belgian; tibetan',
    });

    await fireEvent.changeText(screen.getByLabelText('Name'), 'Orla');

    expect(await saveChanges(services)).toEqual({name: 'Orla'});
  },
);

it('clears unsupported hours on request', async () => {
  const services = await openEditor({openingHours: UNSUPPORTED_HOURS});

  await pressControl('radio', 'Not sure');

  expect(await saveChanges(services)).toEqual({openingHours: null});
});

it('sends the remaining period after one is removed', async () => {
  const services = await openEditor({
    openingHours: 'Mo 09:00-12:00; Sa 10:00-16:00',
  });

  await pressControl('button', 'Remove opening times 1');

  expect(await saveChanges(services)).toEqual({openingHours: 'Sa 10:00-16:00'});
});

it('lets an unnamed restaurant stay unnamed', async () => {
  const services = await openEditor({name: ''});

  await fireEvent.changeText(screen.getByLabelText('Postcode'), '');

  expect(await saveChanges(services)).toEqual({postalCode: null});
});

it('keeps typed values while the pin is moved', async () => {
  const services = await openEditor({openingHours: 'Mo 09:00-12:00'});
  await fireEvent.changeText(screen.getByLabelText('Closes'), '13');

  await pressControl('button', /^Pin on the map/);
  await moveMap({center: {lat: 50.85, lng: 4.36}});
  await pressControl('button', 'Use this spot');

  expect(await saveChanges(services)).toEqual({
    openingHours: 'Mo 09:00-13:00',
    lat: 50.85,
    lng: 4.36,
  });
});
