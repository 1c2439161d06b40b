import {createI18n} from '@/i18n/createI18n';
import type {Language} from '@/i18n/languages';

/** Returns an instance that inserts no non-breaking spaces, for comparisons with plain strings. */
export function createTestI18n(language?: Language) {
  return createI18n(language).cloneInstance({postProcess: false});
}
