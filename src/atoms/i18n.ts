import {atom} from 'jotai';

import {createI18n} from '@/i18n/createI18n';

export const i18nAtom = atom(() => createI18n());
