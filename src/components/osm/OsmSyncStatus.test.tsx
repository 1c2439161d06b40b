import {screen} from '@testing-library/react-native';

import type {OsmLinkState, OsmSyncReason, OsmSyncState} from '@/api/generated';
import {openContributeTab} from '@test/contribute';
import {pressButtons} from '@test/controls';
import {
  createServicesWithLink,
  insertMeasurement,
  setLinkState,
} from '@test/osm';

const POLL_TIMEOUT_MS = 15_000;

async function openTabWithMeasurement(
  linkState: OsmLinkState,
  state: OsmSyncState,
  reason?: OsmSyncReason,
) {
  const services = await createServicesWithLink(linkState);
  const measurement = insertMeasurement(services, state, reason);
  await openContributeTab(services);
  return {services, measurement};
}

it('polls a pending measurement until it is synced', async () => {
  const {measurement} = await openTabWithMeasurement('linked', 'pending');
  await screen.findByText('On its way to OpenStreetMap');

  measurement.osmSyncState = 'synced';

  expect(
    await screen.findByText(
      'Published, also on OpenStreetMap',
      {},
      {timeout: POLL_TIMEOUT_MS},
    ),
  ).toBeOnTheScreen();
});

it('explains an excluded measurement without a failure or Retry', async () => {
  await openTabWithMeasurement('linked', 'excluded', 'superseded');

  await screen.findByText('A newer measurement has replaced this one.');

  expect(screen.queryByText(/Not sent|Retry/)).toBeNull();
});

it('retries a failed push', async () => {
  await openTabWithMeasurement('linked', 'failed', 'osm_unavailable');
  await screen.findByText('We couldn’t reach OpenStreetMap.');

  await pressButtons(/^Retry sending to OpenStreetMap/);

  expect(
    await screen.findByText('On its way to OpenStreetMap'),
  ).toBeOnTheScreen();
});

it('opens the link screen for a push that failed with link_revoked', async () => {
  await openTabWithMeasurement('revoked', 'failed', 'link_revoked');

  await pressButtons(/^Link again to send/);

  expect(
    await screen.findByText('Your link has stopped working'),
  ).toBeOnTheScreen();
});

it('offers to link again when Retry is refused with osm_not_linked', async () => {
  const {services} = await openTabWithMeasurement(
    'linked',
    'failed',
    'rejected',
  );
  services.fakeApi.interceptRequest = ({url}) => {
    if (url.pathname.endsWith('/push')) {
      setLinkState(services, 'revoked');
    }
  };

  await pressButtons(/^Retry sending to OpenStreetMap/);

  expect(await screen.findByText('Link again')).toBeOnTheScreen();
});

it('sends a declined measurement from its menu', async () => {
  await openTabWithMeasurement('linked', 'declined');

  await pressButtons(/Rolvia only/, 'Send to OpenStreetMap', 'Send');

  expect(
    await screen.findByText('On its way to OpenStreetMap'),
  ).toBeOnTheScreen();
});

it('says that the edit of a synced measurement is public', async () => {
  await openTabWithMeasurement('linked', 'synced');

  await pressButtons(/also on OpenStreetMap/, 'Edit');

  expect(await screen.findByText(/in public, as TestMapper/)).toBeOnTheScreen();
});

it('does not mention OSM while linking is unavailable', async () => {
  await openTabWithMeasurement('unavailable', 'not_requested');

  await screen.findByText('Published');

  expect(screen.queryByText(/OpenStreetMap/)).toBeNull();
});
