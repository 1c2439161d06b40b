import {readdirSync} from 'node:fs';
import path from 'node:path';

import {createRatedPlace} from '@test/fixtures/ratedPlaces';

import {CATEGORIES, getCategoryId} from './categories';
import {
  CLUSTER_COUNTS,
  getClusterImageName,
  getPlaceImageName,
  MARKER_VARIANTS,
} from './markerImages';

it.each([
  ['accessible', null, 'restaurant_accessible'],
  ['notAccessible', 'yes', 'restaurant_not_accessible'],
  ['unknown', null, 'restaurant_unknown'],
  ['unknown', 'yes', 'restaurant_listed'],
  ['unknown', 'limited', 'restaurant_warning'],
  ['unknown', 'no', 'restaurant_warning'],
] as const)(
  'draws a %s place tagged %s as %s',
  (fitStatus, osmWheelchairTag, expectedName) => {
    expect(
      getPlaceImageName(createRatedPlace(fitStatus, {osmWheelchairTag})),
    ).toBe(expectedName);
  },
);

it('draws an obstacle with a warning', () => {
  const obstacle = createRatedPlace('unknown', {
    categoryId: getCategoryId('obstacle'),
  });

  expect(getPlaceImageName(obstacle)).toBe('obstacle_warning');
});

it.each([
  [9, 'cluster_9'],
  [19, 'cluster_10'],
  [2000, 'cluster_500'],
])('rounds a cluster of %d places down to %s', (placeCount, expectedName) => {
  expect(
    getClusterImageName(Array(placeCount).fill(createRatedPlace('unknown'))),
  ).toBe(expectedName);
});

it('adds a check to a cluster with an accessible place', () => {
  expect(
    getClusterImageName([
      createRatedPlace('notAccessible'),
      createRatedPlace('accessible'),
    ]),
  ).toBe('cluster_2_accessible');
});

it('adds no check to a cluster whose places are only listed as accessible', () => {
  const listedPlace = createRatedPlace('unknown', {osmWheelchairTag: 'yes'});

  expect(getClusterImageName([listedPlace, listedPlace])).toBe('cluster_2');
});

it('has a generated file for every image name and density', () => {
  const imageNames = [
    'pin',
    'route_point',
    ...CLUSTER_COUNTS.flatMap(count => [
      `cluster_${count}`,
      `cluster_${count}_accessible`,
    ]),
    ...CATEGORIES.flatMap(({key}) =>
      MARKER_VARIANTS.flatMap(variant => [
        `${key}_${variant}`,
        `${key}_${variant}_selected`,
      ]),
    ),
  ];

  const fileNames = readdirSync(path.join(__dirname, '../assets/markers'));

  expect(fileNames.sort()).toEqual(
    [
      'index.ts',
      ...imageNames.flatMap(name => [`${name}@2x.png`, `${name}@3x.png`]),
    ].sort(),
  );
});
