import {act, fireEvent, screen} from '@testing-library/react-native';

import type {PlaceDetail} from '@/api/generated';
import {enterText, pressButtons} from '@test/controls';
import {setRouteFactory} from '@test/fakeApi/routeHandlers';
import {createRoute, createWarning} from '@test/fixtures/routes';
import {
  createPlaceAt,
  FITTING_ENTRANCE,
  FITTING_TOILET,
  NARROW_BAY,
  PARKING_PROFILE,
  SUITABLE_BAY,
} from '@test/fixtures/visit';
import {createOnboardedServices, renderApp} from '@test/renderApp';
import {storeSession} from '@test/storeSession';

const museum = createPlaceAt('Museum', 'museum', 0, FITTING_ENTRANCE);
const nearBay = createPlaceAt('Near bay', 'parking', 80, SUITABLE_BAY);
const farBay = createPlaceAt('Far bay', 'parking', 300, SUITABLE_BAY);

// Friday, 12:00 in Belgium.
beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-08T11:00:00Z')}));

async function openMuseumSheet(
  otherPlaces: PlaceDetail[],
  services = createOnboardedServices(PARKING_PROFILE),
) {
  services.fakeApi.database.places = structuredClone([museum, ...otherPlaces]);
  await renderApp(await storeSession(services));
  await pressButtons(/^Museum, /);
  return services;
}

async function openVisit(...args: Parameters<typeof openMuseumSheet>) {
  const services = await openMuseumSheet(...args);
  await pressButtons('Details');
  return services;
}

async function expectButton(name: string | RegExp) {
  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
}

describe('parking', () => {
  it('prefers a farther bay to the nearest one that steps cut off', async () => {
    const services = createOnboardedServices(PARKING_PROFILE);
    const steps = createWarning({kind: 'steps', isBlocking: true});
    setRouteFactory(services.fakeApi.database, request =>
      createRoute({
        ...request,
        warnings: request.origin.lat === nearBay.lat ? [steps] : [],
      }),
    );
    await openVisit([nearBay, farBay], services);
    await expectButton(/^Parking, Far bay.*Fits$/);

    await pressButtons('Parking nearby');

    const [first, second] = await screen.findAllByRole('button', {
      name: /^Suitable for you/,
    });
    expect(first).toHaveAccessibleName(/Far bay/);
    expect(second).toHaveAccessibleName(/The route breaks your limits: Steps$/);
  });

  it('gives the reason for a bay that is too narrow', async () => {
    await openVisit([createPlaceAt('', 'parking', 80, NARROW_BAY)]);

    await expectButton(
      /^Parking, .*Bay 330 cm wide, you need 350 cm.*Does not fit$/,
    );
  });

  it('shows parking as unknown when no bay is within 600 m', async () => {
    await openVisit([createPlaceAt('', 'parking', 700, SUITABLE_BAY)]);

    await pressButtons(/^Parking, No disabled bay.*Not checked$/);

    expect(
      await screen.findByText('The map has no disabled bay within 600 m.'),
    ).toBeOnTheScreen();
  });

  it('says so when the only bay is disputed', async () => {
    await openVisit([{...nearBay, isDisputed: true}]);

    await expectButton(/^Parking, .*Only disputed bays within 600 m/);
  });

  it('requests the routes again when the list opens', async () => {
    const services = await openVisit([nearBay]);
    await expectButton(/^From the bay, .*No known steps/);
    const warnings = [createWarning({kind: 'obstacle', isBlocking: true})];
    setRouteFactory(services.fakeApi.database, () => createRoute({warnings}));

    await pressButtons('Parking nearby');

    await expectButton(/The route breaks your limits: Obstacle/);
  });

  it('shows the height limit of a garage', async () => {
    await openVisit([
      createPlaceAt(
        '',
        'parking',
        80,
        {},
        {details: {parking: 'underground', maxheight: '1.9'}},
      ),
    ]);

    await pressButtons('Parking nearby');

    await expectButton(/^Unknown, Garage, .*Height limit 1.9 m/);
  });

  it('opens driving directions to a bay', async () => {
    const services = await openVisit([nearBay]);
    const openDirections = jest.spyOn(services.links, 'openDirections');

    await pressButtons('Parking nearby', 'Drive, Near bay');

    expect(openDirections).toHaveBeenCalledWith(
      {lat: nearBay.lat, lng: nearBay.lng},
      'driving',
    );
  });

  it('returns from a bay to the visit', async () => {
    await openVisit([nearBay]);

    await pressButtons(/^Parking, .*Fits$/, 'Back');

    expect(await screen.findByText('Your whole visit')).toBeOnTheScreen();
  });

  it('updates the row after its bay is measured', async () => {
    await openVisit([createPlaceAt('', 'parking', 80)]);

    await pressButtons('Measure: Parking');
    await enterText('Bay width', '330');
    await pressButtons('Next', 'Skip', 'Save measurement');
    await screen.findByText('Published for everyone');
    await pressButtons('Done');

    await expectButton(/^Parking, .*Does not fit$/);
  });

  it('shows the entrance while the parking request is pending', async () => {
    const services = await openMuseumSheet([nearBay]);
    services.fakeApi.interceptRequest = () => new Promise(() => {});

    await pressButtons('Details');

    await expectButton('Entrance, 20 cm to spare, Fits');
    expect(screen.getByLabelText('Parking, Checking…')).toBeOnTheScreen();
  });

  it('shows a cached bay with an unchecked route offline', async () => {
    const services = await openMuseumSheet([nearBay]);
    await act(() => services.network.setConnectivity('offline'));

    await pressButtons('Details');

    await expectButton(/^Parking, Near bay.*Fits$/);
    await expectButton('From the bay, Route not checked, Not checked');
  });
});

it.each([
  ['Parking', nearBay],
  ['Nearest toilet', createPlaceAt('Café', 'bar', 120, FITTING_TOILET)],
])('%s says that its measurement was questioned', async (title, place) => {
  await openVisit([{...place, isMeasurementQuestioned: true}]);

  await expectButton(new RegExp(`^${title}.*A measurement was questioned`));
});

it.each([
  ['Parking nearby', 'parking'],
  ['Toilets nearby', 'toilet'],
] as const)(
  '%s shows the address of an unnamed place',
  async (listName, categoryKey) => {
    await openVisit([
      createPlaceAt('', categoryKey, 80, {}, {address: 'Coudenberg 5'}),
    ]);

    await pressButtons(listName);

    await expectButton(/^Unknown, [^,]+, Coudenberg 5, /);
  },
);

it('starts at the nearest stop without a parking profile', async () => {
  await openVisit(
    [
      nearBay,
      createPlaceAt('Far stop', 'transit_stop', 900),
      createPlaceAt('Near stop', 'transit_stop', 700),
    ],
    createOnboardedServices(),
  );

  await expectButton(/^Nearest stop, Near stop.*Not checked$/);
  await expectButton(/^From the stop, 700 m to the door.*Fits$/);
});

it('routes from the stop that the user selects', async () => {
  await openVisit(
    [
      createPlaceAt('Bus', 'transit_stop', 100),
      createPlaceAt('Tram', 'transit_stop', 400),
    ],
    createOnboardedServices(),
  );

  await pressButtons('Choose another stop');
  await fireEvent.press(screen.getByRole('radio', {name: /^Tram/}));

  await expectButton(/^From the stop, 400 m to the door.*Fits$/);
});

describe('toilet', () => {
  it('names the nearest one that fits', async () => {
    await openVisit([createPlaceAt('Café', 'bar', 120, FITTING_TOILET)]);

    await expectButton(
      /^Nearest toilet that fits, Café · .+ · 120 m away.*Fits$/,
    );
  });

  it('names a distant one that fits although an unmeasured one is near', async () => {
    await openVisit([
      createPlaceAt('Market', 'toilet', 50),
      createPlaceAt('Café', 'bar', 600, FITTING_TOILET),
    ]);

    await expectButton(/^Nearest toilet that fits, .*Café/);
  });

  it('opens Measure at the toilet question', async () => {
    await openVisit([]);

    await pressButtons('Measure: Toilet');

    expect(
      await screen.findByText('Is there an accessible toilet?'),
    ).toBeOnTheScreen();
  });

  it('lists fee, access and unknown hours', async () => {
    await openVisit([
      createPlaceAt('Market', 'toilet', 120, FITTING_TOILET, {
        details: {fee: 'yes', access: 'customers'},
      }),
    ]);

    await pressButtons('Toilets nearby');

    await expectButton(
      /^Accessible for you, Market, .*Hours unknown, Paid, Customers only$/,
    );
  });
});

it('offers the next place after a measurement, offline too', async () => {
  const services = await openMuseumSheet([
    createPlaceAt('Bakery', 'food_shop', 60),
  ]);
  await act(() => services.network.setConnectivity('offline'));
  await pressButtons(
    'Measure',
    /^Still correct/,
    /^Still correct/,
    'Skip',
    'Save measurement',
  );

  await pressButtons(/^Bakery, 60 m/);

  expect(
    await screen.findByRole('heading', {name: 'Bakery'}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Door width')).toHaveDisplayValue('');
});
