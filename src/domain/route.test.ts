import * as fc from 'fast-check';

import {zWarningKind} from '@/api/generated/zod.gen';
import {createRoute, createWarning} from '@test/fixtures/routes';

import {
  assignWarningsToSteps,
  calculateRouteStatus,
  groupWarnings,
  summarizeRoute,
} from './route';

const clearSummary = summarizeRoute(createRoute());

const warningsArbitrary = fc.array(
  fc
    .record({
      kind: fc.constantFrom(...zWarningKind.options),
      isBlocking: fc.boolean(),
      distanceFromStartM: fc.nat(createRoute().distanceM),
    })
    .map(createWarning),
  {minLength: 1},
);

describe('calculateRouteStatus', () => {
  it.each([
    [{}, 'accessible'],
    [{destinationOffsetM: 40}, 'accessible'],
    [{destinationOffsetM: 41}, 'unknown'],
    [{originOffsetM: 41}, 'unknown'],
    [{isCompliant: null}, 'unknown'],
    [{isCompliant: false, originOffsetM: 41}, 'notAccessible'],
  ])('rates a route with %j as %s', (changes, expected) => {
    expect(calculateRouteStatus({...clearSummary, ...changes})).toBe(expected);
  });

  it.each(zWarningKind.options)(
    'returns unknown for a non-blocking %s warning',
    kind => {
      const route = createRoute({warnings: [createWarning({kind})]});

      expect(calculateRouteStatus(summarizeRoute(route))).toBe('unknown');
    },
  );
});

describe('groupWarnings', () => {
  it('returns one group a kind, the blocking ones first', () => {
    const crossing = createWarning();
    const steps = createWarning({kind: 'steps', isBlocking: true});

    expect(groupWarnings([crossing, steps, crossing])).toEqual([
      [steps],
      [crossing, crossing],
    ]);
  });
});

describe('assignWarningsToSteps', () => {
  it.each([
    [0, [1, 0, 0]],
    [399, [1, 0, 0]],
    [400, [0, 1, 0]],
    [createRoute().distanceM, [0, 1, 0]],
  ])('assigns a warning at %d m as %j', (distanceFromStartM, expected) => {
    const route = createRoute({
      warnings: [createWarning({distanceFromStartM})],
    });

    expect(
      assignWarningsToSteps(route).map(({warnings}) => warnings.length),
    ).toEqual(expected);
  });

  it.each([
    [370, 100, [[30], [70], []]],
    [397, 100, [[], [97], []]],
    [398, 4, [[4], [], []]],
  ])(
    'splits a stretch from %d m of %d m into %j',
    (distanceFromStartM, lengthM, expected) => {
      const stretch = createWarning({
        kind: 'rough_surface',
        distanceFromStartM,
        lengthM,
      });

      const entries = assignWarningsToSteps(createRoute({warnings: [stretch]}));

      expect(
        entries.map(({warnings}) => warnings.map(part => part.lengthM)),
      ).toEqual(expected);
    },
  );

  it('assigns every point warning exactly once', async () => {
    await fc.assert(
      fc.property(warningsArbitrary, warnings => {
        const assignedWarnings = assignWarningsToSteps(
          createRoute({warnings}),
        ).flatMap(entry => entry.warnings);

        expect(assignedWarnings).toHaveLength(warnings.length);
        expect(new Set(assignedWarnings)).toEqual(new Set(warnings));
      }),
      {seed: 1},
    );
  });
});
