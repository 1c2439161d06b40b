import {z} from 'zod';

import {LANGUAGES} from '@/i18n/languages';

import {createPersistedAtom} from './createPersistedAtom';

/** Multiplies the system's font scale. */
export const textScaleAtom = createPersistedAtom(
  {key: 'textScale', version: 1, schema: z.number().min(1).max(2)},
  1,
);

export const isHighContrastAtom = createPersistedAtom(
  {key: 'isHighContrast', version: 1, schema: z.boolean()},
  false,
);

/** null follows the device's languages. */
export const selectedLanguageAtom = createPersistedAtom(
  {key: 'language', version: 1, schema: z.enum(LANGUAGES).nullable()},
  null,
);

export const hasSeenOnboardingAtom = createPersistedAtom(
  {key: 'hasSeenOnboarding', version: 1, schema: z.boolean()},
  false,
);
