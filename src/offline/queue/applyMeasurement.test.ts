import {fixturePlaces} from '@test/fixtures/places';

import {applyMeasurement} from './applyMeasurement';

const current = fixturePlaces.accessible.currentMeasurement;
const LATER_TIME = '2030-01-01T00:00:00Z';

it('keeps the entrance when only the toilet is measured', () => {
  expect(
    applyMeasurement(current, LATER_TIME, {toiletAccessible: false}),
  ).toMatchObject({doorWidthCm: 78, toiletAccessible: false});
});

it('does not mix the values of one group', () => {
  expect(
    applyMeasurement(current, LATER_TIME, {stepHeightCm: 0}),
  ).toMatchObject({doorWidthCm: null, stepHeightCm: 0});
});

it('ignores a measurement that is older than the current one', () => {
  expect(
    applyMeasurement(current, '2020-01-01T00:00:00Z', {doorWidthCm: 60}),
  ).toEqual(current);
});

it('makes a group unknown when its current measurement is deleted', () => {
  expect(
    applyMeasurement(current, current.entrance!.measuredAt, {}),
  ).toMatchObject({doorWidthCm: null, entrance: null});
});
