import type {RouteWarning} from '@/api/generated';
import {summarizeRoute, type WarningGroup} from '@/domain/route';
import {createTestI18n} from '@test/createTestI18n';
import {createRoute, createWarning} from '@test/fixtures/routes';

import {
  formatRouteReason,
  formatWarning,
  formatWarningGroup,
  formatWarningPositions,
} from './routeText';

type Fields = Partial<RouteWarning>;

const t = createTestI18n().getFixedT('en', 'route');
const cobbles: Fields = {kind: 'rough_surface', cause: 'cobbles', lengthM: 120};

function createGroup(warnings: Fields[]) {
  return warnings.map(createWarning) as WarningGroup;
}

it.each<[Fields, string]>([
  [{kind: 'steps'}, 'Steps'],
  [{kind: 'steps', stepCount: 14}, '14 steps'],
  [{kind: 'steps', stepCount: 1, heightCm: 8}, 'Step 8 cm'],
  [{kind: 'steps', cause: 'escalator'}, 'Escalator'],
  [{kind: 'kerb', heightCm: 12}, 'Kerb 12 cm'],
  [{kind: 'kerb', heightCm: 15, isEstimated: true}, 'Raised kerb, about 15 cm'],
  [{kind: 'narrow', widthCm: 60}, 'Passage only 60 cm wide'],
  [{kind: 'obstacle'}, 'Obstacle, not measured'],
  [
    {kind: 'obstacle', heightCm: 0},
    'Obstacle: step 0 cm, passage not measured',
  ],
  [{kind: 'steep', lengthM: 40}, '40 m of steep slope'],
  [{kind: 'steep', lengthM: 40, inclinePercent: 9}, '40 m of slope, up to 9%'],
  [cobbles, '120 m of cobbles'],
  [{...cobbles, lengthM: 0}, '1 m of cobbles'],
])('formats the warning %j as %s', (fields, expected) => {
  expect(formatWarning(createWarning(fields), t)).toBe(expected);
});

it.each<[Fields[], string]>([
  [[{cause: 'side_street'}], '1 crossing with unknown kerb height'],
  [[{kind: 'kerb', heightCm: 12}], 'Kerb 12 cm'],
  [[{kind: 'kerb'}, {kind: 'kerb'}], '2 high kerbs'],
  [[cobbles, cobbles], '240 m of cobbles'],
  [[cobbles, {...cobbles, cause: 'gravel'}], '240 m of rough surfaces'],
])('formats the group %j as %s', (warnings, expected) => {
  expect(formatWarningGroup(createGroup(warnings), t)).toBe(expected);
});

it.each([
  [[100], 'Straight away'],
  [[360], 'After 260 m'],
  [[240, 620], 'After 140 m and 520 m'],
  [[1300, 1320], 'The first after 1.2 km'],
  [[240, 620, 700], 'The first after 140 m'],
])('formats the positions %j from 100 m as %s', (distancesM, expected) => {
  const group = createGroup(
    distancesM.map(distanceFromStartM => ({distanceFromStartM})),
  );

  expect(formatWarningPositions(group, 100, t)).toBe(expected);
});

it.each<[Fields[], string]>([
  [[], 'No known steps or high kerbs'],
  [[cobbles, {}, {}], 'Rough surface · 2 unknown kerbs'],
  [[cobbles, {kind: 'steps', isBlocking: true}], 'Steps'],
])('formats the reason for %j as %s', (warnings, expected) => {
  const route = createRoute({warnings: warnings.map(createWarning)});

  expect(formatRouteReason(summarizeRoute(route), t)).toBe(expected);
});

it('gives a far offset as the reason', () => {
  const summary = summarizeRoute({...createRoute(), destinationOffsetM: 80});

  expect(formatRouteReason(summary, t)).toBe('80 m not checked');
});
