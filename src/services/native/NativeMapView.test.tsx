import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform, View} from 'react-native';
import Config from 'react-native-config';

import {BRUSSELS_CENTER} from '@/domain/geometry';

import type {MapViewHandle, MapViewProps} from '../mapView';
import {NativeMapView} from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-config', () => ({GOOGLE_MAPS_API_KEY: ''}));
// Only Metro resolves the density suffixes of the image files.
jest.mock('@/assets/markers', () => ({markerImages: {cluster_2: 1}}));
// react-native-maps ships no Jest mock.
jest.mock('react-native-maps', () => {
  const React = require('react');
  return {
    __esModule: true,
    default: class extends React.Component {
      animateToRegion = mockAnimateToRegion;
      render = () => React.createElement('MapView', this.props);
    },
    Marker: 'Marker',
    Polyline: 'Polyline',
  };
});

const GHENT = {lat: 51.0543, lng: 3.7174};
const MARKER = {
  id: 'a',
  position: GHENT,
  imageName: 'cluster_2',
  label: '2 places',
  zIndex: 1,
} as const;

async function renderMapView(props: Partial<MapViewProps> = {}) {
  await render(
    <NativeMapView
      label="Map"
      initialCamera={{center: BRUSSELS_CENTER, zoom: 16}}
      {...props}
    />,
  );
  await fireEvent(screen.root!, 'layout', {
    nativeEvent: {layout: {width: 256, height: 512}},
  });
}

function emitMapEvent(name: string, payload?: unknown) {
  return fireEvent(screen.getByLabelText('Map'), name, payload);
}

afterEach(() => {
  mockAnimateToRegion.mockClear();
  jest.restoreAllMocks();
});

it('reports the initial viewport when the map is ready', async () => {
  const onViewportChange = jest.fn();
  await renderMapView({onViewportChange});

  await emitMapEvent('mapReady');

  expect(onViewportChange).toHaveBeenCalledWith(
    expect.objectContaining({center: BRUSSELS_CENTER, zoom: 16}),
  );
});

it('converts a region to a viewport', async () => {
  const onViewportChange = jest.fn();
  await renderMapView({onViewportChange});

  await emitMapEvent('regionChangeComplete', {
    latitude: GHENT.lat,
    longitude: GHENT.lng,
    latitudeDelta: 0.44,
    longitudeDelta: 360 / 2 ** 10,
  });

  expect(onViewportChange).toHaveBeenCalledWith(
    expect.objectContaining({
      center: {
        lat: expect.closeTo(GHENT.lat, 6),
        lng: expect.closeTo(GHENT.lng, 6),
      },
      zoom: 10,
    }),
  );
});

it('defers a camera move until the map is ready', async () => {
  const ref = createRef<MapViewHandle>();
  await renderMapView({ref});

  await act(() => ref.current?.moveCamera({center: GHENT, zoom: 14}));
  jest.runOnlyPendingTimers();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  await emitMapEvent('mapReady');
  jest.runOnlyPendingTimers();

  expect(mockAnimateToRegion.mock.lastCall[0].latitude).toBeCloseTo(GHENT.lat);
});

it.each([
  [200, 200],
  [600, 432],
])(
  'converts a bottomInset of %d to a padding of %d',
  async (bottomInset, expected) => {
    await renderMapView({bottomInset});

    expect(screen.getByLabelText('Map').props.mapPadding.bottom).toBe(expected);
  },
);

it('converts between the camera and the region above bottomInset', async () => {
  const onViewportChange = jest.fn();
  await renderMapView({bottomInset: 200, onViewportChange});
  await emitMapEvent('mapReady');
  jest.runOnlyPendingTimers();
  const [region] = mockAnimateToRegion.mock.lastCall;

  await emitMapEvent('regionChangeComplete', region);

  const [{center, bbox}] = onViewportChange.mock.lastCall;
  expect(center.lat).toBeCloseTo(BRUSSELS_CENTER.lat, 6);
  expect(region.latitude + region.latitudeDelta / 2).toBeCloseTo(
    bbox.maxLat,
    5,
  );
});

it('reports a marker press with the marker id', async () => {
  const onMarkerPress = jest.fn();
  await renderMapView({
    onMarkerPress,
    markers: [MARKER],
  });

  await fireEvent.press(screen.getByLabelText('2 places'));

  expect(onMarkerPress).toHaveBeenCalledWith('a');
});

it.each([
  ['press', [[GHENT]]],
  ['marker-press', []],
])(
  'filters a map press event with action %s',
  async (action, expectedCalls) => {
    const onMapPress = jest.fn();
    await renderMapView({onMapPress});

    await emitMapEvent('press', {
      nativeEvent: {
        action,
        coordinate: {latitude: GHENT.lat, longitude: GHENT.lng},
      },
    });

    expect(onMapPress.mock.calls).toEqual(expectedCalls);
  },
);

it.each([
  ['ios', {image: undefined, childSources: [1]}],
  ['android', {image: 1, childSources: []}],
] as const)(
  'on %s passes the marker image as %j',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.replaceProperty(Config, 'GOOGLE_MAPS_API_KEY', 'key');
    await renderMapView({markers: [MARKER]});

    const marker = screen.getByLabelText('2 places');

    expect({
      image: marker.props.image,
      childSources: marker
        .queryAll(({type}) => type === 'Image')
        .map(({props}) => props.source),
    }).toEqual(expected);
  },
);

describe('on Android without GOOGLE_MAPS_API_KEY', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('renders the fallback instead of the map', async () => {
    await renderMapView({fallback: <View aria-label="No map" />});

    expect(screen.getByLabelText('No map')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Map')).toBeNull();
  });

  it('still reports the viewport, which the list view needs', async () => {
    const onViewportChange = jest.fn();
    await renderMapView({onViewportChange});

    expect(onViewportChange).toHaveBeenCalledTimes(1);
  });
});
