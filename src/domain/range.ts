import type {ZodNumber} from 'zod';

/** Both bounds are inclusive. */
export type NumberRange = {min: number; max: number};

/** A number schema, possibly inside nullable() or optional(). */
type NumberSchema = ZodNumber | {unwrap(): NumberSchema};

export function getSchemaRange(schema: NumberSchema): NumberRange {
  if ('unwrap' in schema) {
    return getSchemaRange(schema.unwrap());
  }
  return {min: schema.minValue ?? -Infinity, max: schema.maxValue ?? Infinity};
}

export function isInRange(value: number, {min, max}: NumberRange): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, {min, max}: NumberRange): number {
  return Math.min(Math.max(value, min), max);
}
