import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {savePlaceAtom} from '@/atoms/savedPlaces';
import {createAppStore} from '@/atoms/services';
import {calculateDistanceM} from '@/domain/geometry';
import {defaultColors} from '@/theme/tokens';
import {listAnnouncements} from '@test/announcements';
import {FakeApiError} from '@test/fakeApi/handler';
import {getMapState, moveMap} from '@test/FakeMapView';
import {fixturePlaces} from '@test/fixtures/places';
import {createRoute, createWarning} from '@test/fixtures/routes';
import {openPlaceSheet} from '@test/openPlace';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices, renderApp} from '@test/renderApp';
import {
  getLastRouteQuery,
  getLastRouteRequest,
  planRoute,
} from '@test/routePlanner';
import {storeSession} from '@test/storeSession';

const DEVICE_POINT = '50.846700,4.352500';
const MUSEUM_POINT = '50.848000,4.352500';

const kerb = createWarning({
  kind: 'kerb',
  isBlocking: true,
  heightCm: 12,
  distanceFromStartM: 450,
});

describe('request', () => {
  it('has no token while the user is signed in', async () => {
    const services = await storeSession(createOnboardedServices());

    await planRoute(createRoute(), services);

    await screen.findByText('680 m');
    expect(getLastRouteRequest(services)?.accessToken).toBeNull();
  });

  it('has the profile’s limits', async () => {
    const services = createOnboardedServices({chairWidthCm: 82, maxStepCm: 0});

    await planRoute(createRoute(), services);

    await screen.findByText('680 m');
    expect(getLastRouteQuery(services)).toEqual({
      mode: 'walk',
      from: DEVICE_POINT,
      to: MUSEUM_POINT,
      chairWidthCm: '82',
      maxStepCm: '0',
    });
  });

  it.each([
    [
      'button',
      'Swap start and destination',
      {from: MUSEUM_POINT, to: DEVICE_POINT},
    ],
    ['radio', 'Bike', {mode: 'bike'}],
  ])('follows the %s "%s"', async (role, name, expectedQuery) => {
    const services = await planRoute();

    await fireEvent.press(await screen.findByRole(role, {name}));

    await waitFor(() =>
      expect(getLastRouteQuery(services)).toMatchObject(expectedQuery),
    );
  });
});

describe('endpoints', () => {
  it('opens filled in from a place', async () => {
    await openPlaceSheet(fixturePlaces.accessible);

    await pressButton('Accessible route');

    expect(await screen.findByText('No warnings')).toBeOnTheScreen();
    expect(screen.getByLabelText('From Current location')).toBeOnTheScreen();
    expect(screen.getByLabelText('To Maison Orla')).toBeOnTheScreen();
  });

  it('offers the saved places', async () => {
    const services = createOnboardedServices();
    createAppStore(services).set(savePlaceAtom, fixturePlaces.accessible);
    await renderApp(services);

    await pressButton('Plan a route');
    await pressButton('Choose a destination');
    await pressButton(/^Maison Orla/);

    expect(await screen.findByText('No warnings')).toBeOnTheScreen();
  });

  it('disables the current location when it is denied', async () => {
    const services = createOnboardedServices();
    services.permissions.answers.location = 'blocked';

    await planRoute(createRoute(), services);

    expect(
      screen.getByRole('button', {name: /^Current location/}),
    ).toBeDisabled();
  });

  it('takes an origin that is picked on the map', async () => {
    const services = createOnboardedServices();
    services.permissions.answers.location = 'blocked';
    await planRoute(createRoute(), services);

    await pressButton('Choose on the map');
    await moveMap({center: {lat: 50.845, lng: 4.351}});
    await pressButton('Use this spot');

    await screen.findByText('680 m');
    expect(getLastRouteQuery(services).from).toBe('50.845000,4.351000');
  });

  it('asks for an origin when no fix arrives', async () => {
    const services = createOnboardedServices();
    services.location.getCurrentPosition.mockRejectedValue(
      new Error('timeout'),
    );

    await planRoute(createRoute(), services);

    expect(await screen.findByText('Where do you start?')).toBeOnTheScreen();
  });
});

describe('result', () => {
  it('announces the route', async () => {
    await planRoute();

    await waitFor(() =>
      expect(listAnnouncements()).toContain('10 min, 680 m, No warnings'),
    );
  });

  it('says what was checked on a route without warnings', async () => {
    await planRoute();

    expect(
      await screen.findByText('Most slopes are not checked'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('No crossings with unknown kerbs'),
    ).toBeOnTheScreen();
  });

  it('moves the map to a warning of an expanded kind', async () => {
    const position = {lat: 50.8503, lng: 4.3542};
    const warnings = [
      createWarning(),
      createWarning({...position, distanceFromStartM: 520}),
    ];
    await planRoute(createRoute({warnings}));

    await pressButton('2 crossings with unknown kerbs, After 140 m and 520 m');
    await pressButton('Crossing with unknown kerbs, After 520 m');

    expect(
      calculateDistanceM(getMapState().camera.center, position),
    ).toBeLessThan(1);
  });

  it('marks a problem segment with a pattern as well as a colour', async () => {
    const route = createRoute({warnings: [kerb]});

    await planRoute(route);

    expect(await screen.findByText('Has barriers')).toBeOnTheScreen();
    expect(
      getMapState().polylines.filter(({dashPattern}) => dashPattern),
    ).toMatchObject([
      {color: defaultColors.notAccessible, points: route.geometry.slice(0, 2)},
    ]);
  });

  it('is not accessible when the line ends far from the destination', async () => {
    await planRoute({...createRoute(), destinationOffsetM: 80});

    expect(
      await screen.findByText(/ends 80 m from your destination/),
    ).toBeOnTheScreen();
    expect(screen.getByText('No known barriers')).toBeOnTheScreen();
  });

  it('is not accessible when steps lie between the line and the destination', async () => {
    await planRoute({...createRoute(), offsetWarningKinds: ['steps']});

    expect(
      await screen.findByText(/may be in your way: Steps$/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('No warnings')).toBeNull();
  });

  it('draws a selected endpoint once', async () => {
    await planRoute();
    await screen.findByText('680 m');

    await pressButton('Current location');

    expect(getMapState().markers.map(({id}) => id)).toEqual([
      'destination',
      'origin',
    ]);
  });

  it('lists each warning after the turn that leads to it', async () => {
    await planRoute(createRoute({warnings: [kerb]}));

    await pressButton('Show each turn');

    expect(
      screen
        .getAllByHintText('Shows it on the map')
        .map(({props}) => props.accessibilityLabel.replaceAll('\u00a0', ' ')),
    ).toEqual([
      'Head north on Linden Street, For 400 m',
      'Turn right onto Press Lane, For 280 m',
      'Kerb 12 cm, Barrier · After 50 m',
      'End of the route, Print Museum',
    ]);
  });
});

describe('errors', () => {
  async function planFailingRoute(status: number, code: string) {
    const services = createOnboardedServices();
    services.fakeApi.interceptRequest = ({url}) => {
      if (url.pathname === '/route') {
        throw new FakeApiError(status, code);
      }
    };
    return planRoute(createRoute(), services);
  }

  it.each([
    [422, 'origin_off_network', /near your start/, 'Change the start'],
    [
      422,
      'destination_off_network',
      /near your destination/,
      'Change the destination',
    ],
    [422, 'route_too_long', /too far apart/, 'Change the destination'],
    [404, 'route_not_found', /connect these points/, 'Change the destination'],
    [503, 'routing_unavailable', /Routes aren’t available/, 'Retry'],
  ])('explains %d %s', async (status, code, message, action) => {
    await planFailingRoute(status, code);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: action})).toBeOnTheScreen();
  });

  it('shows the route after Retry', async () => {
    const {fakeApi} = await planFailingRoute(500, 'internal_error');
    await screen.findByText('The route didn’t load');
    fakeApi.interceptRequest = null;

    await pressButton('Retry');

    expect(await screen.findByText('680 m')).toBeOnTheScreen();
  });
});
