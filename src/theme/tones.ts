import type {ColorName} from './tokens';

/** Background and foreground pairs. High contrast replaces each tint with an outline. */
export const tones = {
  neutral: {className: 'border-2 border-outline bg-surface', color: 'text'},
  primary: {
    className: 'border-2 border-outline bg-primaryTint',
    color: 'primary',
  },
  success: {
    className: 'border-2 border-outline bg-accessibleTint',
    color: 'accessible',
  },
  warning: {
    className: 'border-2 border-outline bg-unknownTint',
    color: 'unknown',
  },
  danger: {
    className: 'border-2 border-outline bg-notAccessibleTint',
    color: 'notAccessible',
  },
} satisfies Record<string, {className: string; color: ColorName}>;

export type Tone = keyof typeof tones;
