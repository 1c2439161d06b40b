import {screen} from '@testing-library/react-native';

import {hasSeenOnboardingAtom} from '@/atoms/preferences';
import {createAppStore} from '@/atoms/services';
import {FakeApiError} from '@test/fakeApi/handler';
import {createFakeServices} from '@test/fakeServices';
import {
  createCurrentMeasurement,
  createPlace,
  fixturePlaces,
} from '@test/fixtures/places';
import {openPlaceSheet} from '@test/openPlace';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices} from '@test/renderApp';

jest.useFakeTimers({now: new Date('2027-01-08T11:00:00Z')});

it('shows the fit while the detail request is pending', async () => {
  const services = createOnboardedServices();
  services.fakeApi.interceptRequest = ({url}) =>
    url.pathname.startsWith('/places/') ? new Promise(() => {}) : undefined;

  await openPlaceSheet(fixturePlaces.accessible, services);

  expect(screen.getByText('Door 78 cm, your chair 70 cm')).toBeOnTheScreen();
});

it('labels each value with its own fit', async () => {
  await openPlaceSheet(fixturePlaces.notAccessible);

  expect(screen.getByLabelText('Door, 90 cm, Fits')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step, 14 cm, Does not fit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Toilet, Unknown')).toBeOnTheScreen();
});

it.each([
  ['yes', 'Listed as wheelchair accessible'],
  ['limited', 'Listed as partly accessible'],
  ['no', 'Listed as not accessible'],
] as const)(
  'stays unknown and explains osmWheelchairTag %s',
  async (osmWheelchairTag, expected) => {
    await openPlaceSheet(createPlace({osmWheelchairTag}));

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('omits osmWheelchairTag yes when the measurement fails', async () => {
  await openPlaceSheet({
    ...fixturePlaces.notAccessible,
    osmWheelchairTag: 'yes',
  });

  expect(screen.getByText('Not accessible')).toBeOnTheScreen();
  expect(
    screen.queryByText('Listed as wheelchair accessible'),
  ).not.toBeOnTheScreen();
});

it('shows the notes and details of an accessible place', async () => {
  await openPlaceSheet(
    createPlace({
      details: {'wheelchair:turning_circle': 'no'},
      currentMeasurement: createCurrentMeasurement({
        doorWidthCm: 90,
        stepHeightCm: 3,
        hasPortableRamp: true,
        entranceNote: 'Side door',
      }),
    }),
  );

  expect(screen.getByText('“Side door”')).toBeOnTheScreen();
  expect(screen.getByText('Portable ramp, on request')).toBeOnTheScreen();
  expect(screen.getByText('No room to turn inside')).toBeOnTheScreen();
});

it.each([
  ['Call ahead', 'tel:+3225550123'],
  ['Website', 'https://example.org'],
])('opens "%s" for an unmeasured place', async (label, expectedUrl) => {
  const {links} = await openPlaceSheet(
    createPlace({phone: '+32 2 555 01 23', website: 'https://example.org'}),
  );

  await pressButton(label);

  expect(links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it.each([
  [1, 'walking'],
  [6, 'driving'],
] as const)(
  'opens directions to category %s in %s mode',
  async (categoryId, travelMode) => {
    const place = createPlace({categoryId});
    const {links} = await openPlaceSheet(place);

    await pressButton('Directions');

    expect(links.openDirections).toHaveBeenCalledWith(
      {lat: place.lat, lng: place.lng},
      travelMode,
    );
  },
);

it('shows a toast when no maps app opens', async () => {
  const {links} = await openPlaceSheet(createPlace());
  links.openDirections.mockRejectedValue(new Error('no handler for geo:'));

  await pressButton('Directions');

  expect(
    await screen.findByText('No maps app could be opened.'),
  ).toBeOnTheScreen();
});

it('links to Profile while the profile is the default', async () => {
  const services = createFakeServices();
  createAppStore(services).set(hasSeenOnboardingAtom, true);
  await openPlaceSheet(fixturePlaces.accessible, services);

  await pressButton(/^Set your own width and step/);

  expect(
    await screen.findByLabelText('Chair width in centimetres'),
  ).toBeOnTheScreen();
});

it('replaces the fit when the place no longer exists', async () => {
  const services = createOnboardedServices();
  services.fakeApi.interceptRequest = ({url}) => {
    if (url.pathname.startsWith('/places/')) {
      throw new FakeApiError(404, 'place_not_found');
    }
  };

  await openPlaceSheet(fixturePlaces.accessible, services);

  await screen.findByText('This place is no longer listed');
  expect(screen.queryByText('Accessible for you')).not.toBeOnTheScreen();
});
