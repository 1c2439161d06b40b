import type {i18n as I18n} from 'i18next';

import type {SearchMatch} from '@/domain/placeSearch';

import {formatPlaceName} from './placeText';

export function formatSearchResultName(
  result: SearchMatch,
  i18n: I18n,
): string {
  return result.place
    ? formatPlaceName(result.place, i18n)
    : (result.localizedLabels[i18n.language] ?? result.label);
}
