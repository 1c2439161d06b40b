import {act, screen} from '@testing-library/react-native';

import type {PlaceDetail} from '@/api/generated';
import {FakeApiError} from '@test/fakeApi/handler';
import {
  createCurrentMeasurement,
  createPlace,
  fixturePlaces,
} from '@test/fixtures/places';
import {openPlaceDetail, openPlaceSheet} from '@test/openPlace';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices} from '@test/renderApp';

const QUERY_STALE_TIME_MS = 60_000;
const parkingPlace = {...fixturePlaces.parking, name: 'Market bay'};

// Friday, 12:00 in Belgium.
beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T11:00:00Z')}));

/** Opens the sheet and lets its detail go stale, so that "Details" requests it again. */
async function openStaleSheet() {
  const services = await openPlaceSheet(fixturePlaces.accessible);
  await act(() => jest.advanceTimersByTimeAsync(2 * QUERY_STALE_TIME_MS));
  return services;
}

it('shows both comparisons and the provenance', async () => {
  await openPlaceDetail(fixturePlaces.accessible);

  expect(
    await screen.findByText('Verified 4 Jan · 3 contributors'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Door 78 cm, your chair 70 cm')).toBeOnTheScreen();
  expect(screen.getByText('Step 2 cm, your limit 3 cm')).toBeOnTheScreen();
});

it('states the required values for an unmeasured place', async () => {
  await openPlaceDetail(createPlace());

  expect(
    screen.getByText('You need 75 cm of width and a step of 3 cm at most.'),
  ).toBeOnTheScreen();
});

it.each([
  ['doorOpening', fixturePlaces.accessible],
  ['stepRise', fixturePlaces.notAccessible],
  ['bayArea', parkingPlace],
])('draws %s when that value decides the fit', async (testId, place) => {
  await openPlaceDetail(place);

  expect(
    screen.getByTestId(testId, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('draws two posts and no door for a place without an entrance', async () => {
  const options = {includeHiddenElements: true};

  await openPlaceDetail(createPlace({categoryId: 22}));

  expect(screen.getAllByTestId('passagePost', options)).toHaveLength(2);
  expect(screen.queryByTestId('doorOpening', options)).toBeNull();
});

it('judges the toilet apart from the entrance', async () => {
  await openPlaceDetail(
    createPlace({
      currentMeasurement: createCurrentMeasurement({
        doorWidthCm: 90,
        stepHeightCm: 0,
        toiletDoorCm: 60,
      }),
    }),
  );

  expect(
    screen.getByRole('heading', {name: 'Accessible for you'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Toilet door 60 cm, you need 75 cm'),
  ).toBeOnTheScreen();
});

it('compares a bay with the parking profile', async () => {
  await openPlaceDetail(
    parkingPlace,
    createOnboardedServices({parkWidthCm: 350, parkLengthCm: 500}),
  );

  expect(
    screen.getByText('Bay 330 cm wide, you need 350 cm'),
  ).toBeOnTheScreen();
});

it('links a bay to Sizes without a parking profile', async () => {
  await openPlaceDetail(parkingPlace);

  await pressButton(/^Set your parking space/);

  expect(
    await screen.findByRole('button', {name: /Add a parking space/}),
  ).toBeOnTheScreen();
});

it.each<[Partial<PlaceDetail>, string]>([
  [{isDisputed: true}, 'Disputed'],
  [{isMeasurementQuestioned: true}, 'A measurement was questioned'],
  [{openingHours: 'ask at the bar'}, 'ask at the bar'],
  [{openingHours: 'Sa 10:00-14:00'}, '10:00 – 14:00'],
  [{foodType: 'belgian;friture'}, 'Belgian · Fries'],
])('shows %j as "%s"', async (fields, expected) => {
  await openPlaceDetail(createPlace(fields));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('updates the opening status when the place closes', async () => {
  await openPlaceDetail(createPlace({openingHours: '09:00-12:01'}));
  await screen.findByText('Open until 12:01');

  await act(() => jest.advanceTimersByTimeAsync(90_000));

  expect(screen.getByText('Opens tomorrow at 09:00')).toBeOnTheScreen();
});

it('shares the measurements and a map link, without fit or profile', async () => {
  const {sharing} = await openPlaceDetail(fixturePlaces.accessible);
  await screen.findByText("Rue de l'Exemple 12");

  await pressButton('Share');

  expect(sharing.shareText).toHaveBeenCalledWith({
    title: 'Maison Orla',
    message: [
      'Maison Orla',
      "Rue de l'Exemple 12, 1000 Bruxelles - Brussel",
      'Door: 78 cm',
      'Step: 2 cm',
      'https://www.openstreetmap.org/?mlat=50.847200&mlon=4.352500&zoom=19',
    ].join('\n'),
  });
});

it('returns to the sheet on the map with "Show on map"', async () => {
  await openPlaceDetail(fixturePlaces.accessible);

  await pressButton('Show on map');

  expect(
    await screen.findByRole('button', {name: 'Details'}),
  ).toBeOnTheScreen();
});

it('loads the detail on Retry after a server error', async () => {
  const services = createOnboardedServices();
  services.fakeApi.interceptRequest = ({url}) => {
    if (url.pathname.startsWith('/places/')) {
      throw new FakeApiError(500, 'internal_error');
    }
  };
  await openPlaceDetail(fixturePlaces.accessible, services);
  await screen.findByText('Some details didn’t load');
  services.fakeApi.interceptRequest = null;

  await pressButton('Retry');

  expect(await screen.findByText("Rue de l'Exemple 12")).toBeOnTheScreen();
});

it('keeps the fit on screen while offline', async () => {
  const {network} = await openStaleSheet();
  await act(() => network.setConnectivity('offline'));

  await pressButton('Details');

  await screen.findByText(/^Showing details saved /);
  expect(screen.getByText('Step 2 cm, your limit 3 cm')).toBeOnTheScreen();
});

it('shows a closed place without opening hours', async () => {
  const {fakeApi} = await openStaleSheet();
  fakeApi.database.places = [
    {...fixturePlaces.accessible, status: 'closed', openingHours: '24/7'},
  ];

  await pressButton('Details');

  await screen.findByText('Permanently closed');
  expect(screen.queryByText(/Always open|Open 24 hours/)).not.toBeOnTheScreen();
});

it('shows the not-found state for a removed place', async () => {
  const {fakeApi} = await openStaleSheet();
  fakeApi.database.places = [];

  await pressButton('Details');

  expect(
    await screen.findByRole('button', {name: 'Back to the map'}),
  ).toBeOnTheScreen();
});
