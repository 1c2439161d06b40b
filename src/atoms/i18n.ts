import {atom} from 'jotai';

import {createI18n} from '@/i18n/createI18n';
import {resolveLanguage} from '@/i18n/languages';

import {selectedLanguageAtom} from './preferences';
import {servicesAtom} from './services';

export const deviceLanguageAtom = atom(get =>
  resolveLanguage(get(servicesAtom).deviceLanguageTags),
);

export const languageAtom = atom(
  get => get(selectedLanguageAtom) ?? get(deviceLanguageAtom),
);

/** A language change replaces the instance, so a callback must read it when it runs. */
export const i18nAtom = atom(get => createI18n(get(languageAtom)));
