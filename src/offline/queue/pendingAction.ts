import {z} from 'zod';

import {
  zMeasurementCreate,
  zMeasurementUpdate,
  zPhotoSummary,
  zPhotoUpdate,
  zPlaceCreate,
  zPlaceReference,
  zPlaceUpdate,
  zReportCreate,
  zReportUpdate,
} from '@/api/generated/zod.gen';

const recordId = {id: z.uuid()};
// measuredAt identifies the groups of currentMeasurement that the record supplies.
const measurementIdentity = {
  ...recordId,
  measuredAt: z.iso.datetime({offset: true}),
};

function defineAction<Type extends string, Payload extends z.ZodType>(
  type: Type,
  payload: Payload,
) {
  return z.object({
    type: z.literal(type),
    payload,
    /** The place that the record belongs to, as lists show it offline. */
    place: zPlaceReference.omit({status: true}),
  });
}

/** payload.id is the id of the record. An update holds the changed fields only. */
const actionInputSchema = z.discriminatedUnion('type', [
  defineAction('place.create', zPlaceCreate),
  defineAction('place.update', zPlaceUpdate.extend(recordId)),
  defineAction('place.delete', z.object(recordId)),
  defineAction(
    'measurement.create',
    zMeasurementCreate.omit({placeId: true}).extend(measurementIdentity),
  ),
  // Holds every field, because a group's values are replaced together.
  defineAction(
    'measurement.update',
    zMeasurementUpdate.required().extend(measurementIdentity),
  ),
  defineAction('measurement.delete', z.object(measurementIdentity)),
  defineAction('photo.create', zPhotoSummary.omit({createdAt: true})),
  defineAction('photo.update', zPhotoUpdate.extend(recordId)),
  defineAction('photo.delete', z.object(recordId)),
  defineAction('report.create', zReportCreate.omit({placeId: true})),
  defineAction('report.update', zReportUpdate.extend(recordId)),
  defineAction('report.delete', z.object(recordId)),
]);

export const pendingActionSchema = actionInputSchema.and(
  z.object({
    id: z.uuid(),
    /** The position in the queue. The device's clock can go backwards. */
    sequenceNumber: z.int(),
    createdAt: z.iso.datetime(),
    status: z.enum(['pending', 'failed']),
    /** The number of timeouts and 5xx responses since the last retry. */
    attempts: z.int(),
    /** True once a request was sent that the server may have applied. */
    mayBeApplied: z.boolean(),
    lastError: z
      .object({code: z.string(), status: z.int().nullable()})
      .nullable(),
  }),
);

export type ActionInput = z.input<typeof actionInputSchema>;
export type PendingAction = z.output<typeof pendingActionSchema>;
type ActionType = PendingAction['type'];
export type ActionOfType<Type extends ActionType> = Extract<
  PendingAction,
  {type: Type}
>;

export type DeliveryState = Pick<
  PendingAction,
  'status' | 'attempts' | 'mayBeApplied' | 'lastError'
>;

export function isOperation<
  Action extends {type: ActionType},
  Operation extends 'create' | 'update' | 'delete',
>(
  action: Action,
  operation: Operation,
): action is Extract<Action, {type: `${string}.${Operation}`}> {
  return action.type.endsWith(operation);
}

/** The name in FileStore under which a photo must exist before photo.create is queued. */
export function getPhotoFileName(photoId: string): string {
  return `upload-${photoId}.jpg`;
}
