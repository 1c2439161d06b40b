import {z} from 'zod';

import {zRoute, zRouteMode, zRoutePoint} from '@/api/generated/zod.gen';
import {profileSchema} from '@/domain/profile';

import {createPersistedAtom} from './createPersistedAtom';

const endpointSchema = zRoutePoint.extend({
  label: z.string(),
  placeId: z.string().optional(),
  source: z.enum(['currentLocation', 'pickedPoint']).optional(),
});

const plannedRouteSchema = z.object({
  origin: endpointSchema,
  destination: endpointSchema,
  mode: zRouteMode,
  limits: profileSchema.pick({chairWidthCm: true, maxStepCm: true}),
  route: zRoute,
  fetchedAt: z.number(),
});

export type PlannerEndpoint = z.infer<typeof endpointSchema>;

/** A route, with the request and the limits that it was calculated for. */
export type PlannedRoute = z.infer<typeof plannedRouteSchema>;

export const lastRouteAtom = createPersistedAtom<PlannedRoute | null>(
  {key: 'lastRoute', version: 1, schema: plannedRouteSchema},
  null,
);
