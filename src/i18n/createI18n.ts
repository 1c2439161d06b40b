// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {createInstance, type i18n} from 'i18next';

import {addManyForms, type TextTree} from './addManyForms';
import {de} from './de';
import {en, type Resources} from './en';
import {fr} from './fr';
import {DEFAULT_LANGUAGE, type Language} from './languages';
import {nl} from './nl';
import {nonBreakingSpaces} from './nonBreakingSpaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}

export const resources: Record<Language, TextTree> = {
  nl,
  fr: addManyForms(fr),
  de,
  en,
};

export function createI18n(language: Language = DEFAULT_LANGUAGE): i18n {
  const instance = createInstance({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: {escapeValue: false},
    postProcess: nonBreakingSpaces.name,
  });
  instance.use(nonBreakingSpaces).init();
  return instance;
}
