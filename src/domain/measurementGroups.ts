export const MEASUREMENT_GROUPS = ['entrance', 'toilet', 'bay'] as const;

export type MeasurementGroup = (typeof MEASUREMENT_GROUPS)[number];

/** A measurement with any value of a group replaces all values of that group. */
export const FIELDS_BY_GROUP = {
  entrance: ['doorWidthCm', 'stepHeightCm', 'hasRamp'],
  toilet: ['toiletAccessible', 'toiletDoorCm'],
  bay: ['bayWidthCm', 'bayLengthCm'],
} as const;
