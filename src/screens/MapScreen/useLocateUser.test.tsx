import {act, screen, waitFor} from '@testing-library/react-native';

import {
  BRUSSELS_CENTER,
  calculateDistanceM,
  type LatLng,
} from '@/domain/geometry';
import {getMapState, moveMap} from '@test/FakeMapView';
import {pressButton} from '@test/pressButton';
import {createOnboardedServices, renderApp} from '@test/renderApp';

const GHENT = {lat: 51.0543, lng: 3.7174, accuracyM: 5};
const LEUVEN = {lat: 50.8798, lng: 4.7005};

async function expectMapCenter(expectedCenter: LatLng) {
  await waitFor(() => {
    expect(
      calculateDistanceM(getMapState().camera.center, expectedCenter),
    ).toBeLessThan(1);
    expect(screen.queryByText('Loading places')).toBeNull();
  });
}

it('centres on the user at launch', async () => {
  const services = createOnboardedServices();
  services.location.getCurrentPosition.mockResolvedValue(GHENT);

  await renderApp(services);

  await expectMapCenter(GHENT);
  expect(getMapState().userPosition).toEqual(GHENT);
});

it('keeps a pan made before the first fix arrives', async () => {
  const services = createOnboardedServices();
  let resolveFix: (position: LatLng) => void;
  services.location.getCurrentPosition.mockReturnValue(
    new Promise(resolve => (resolveFix = resolve)),
  );
  await renderApp(services);
  await moveMap({center: LEUVEN});

  await act(() => resolveFix(GHENT));

  await expectMapCenter(LEUVEN);
});

it('returns to the user with the locate button', async () => {
  await renderApp();
  await moveMap({center: LEUVEN});

  await pressButton('Show my location');

  await expectMapCenter(BRUSSELS_CENTER);
});

it('centres on Brussels and says why when the permission is denied', async () => {
  const services = createOnboardedServices();
  services.permissions.answers.location = 'blocked';
  services.location.getCurrentPosition.mockResolvedValue(GHENT);

  await renderApp(services);

  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  await expectMapCenter(BRUSSELS_CENTER);
});

it('offers the settings when the permission is blocked', async () => {
  const services = createOnboardedServices();
  services.permissions.answers.location = 'blocked';
  await renderApp(services);

  await pressButton('Show my location');
  await pressButton('Settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

it('reports a fix that fails', async () => {
  const services = createOnboardedServices();
  services.location.getCurrentPosition.mockRejectedValue(new Error('timeout'));
  await renderApp(services);

  await pressButton('Show my location');

  expect(
    await screen.findByText('We couldn’t find your location'),
  ).toBeOnTheScreen();
});
