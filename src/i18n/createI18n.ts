// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {createInstance, type i18n} from 'i18next';

import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(): i18n {
  const instance = createInstance({
    resources: {en},
    lng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: {escapeValue: false},
  });
  instance.init();
  return instance;
}
