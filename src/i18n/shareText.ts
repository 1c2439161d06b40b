import type {i18n as I18n} from 'i18next';

import type {PlaceDetail, PlaceSummary} from '@/api/generated';
import {createMapUrl} from '@/domain/placeLinks';
import {listPlaceWarnings} from '@/domain/placeWarning';

import {formatMeasuredValues} from './measurementText';
import {formatFullAddress, formatPlaceName, joinParts} from './placeText';

/** The message has no fit status, which would reveal something of the sender's profile. */
export function formatShareMessage(
  place: PlaceSummary | PlaceDetail,
  i18n: I18n,
): string {
  const {t} = i18n;
  const {entranceNote} = place.currentMeasurement;
  const valueLines = Object.values(formatMeasuredValues(place, i18n))
    .flat()
    .map(measuredValue => t('place:share.value', measuredValue));
  const message = joinParts(
    [
      formatPlaceName(place, i18n),
      'address' in place ? formatFullAddress(place, i18n) : null,
      ...(valueLines.length > 0 ? valueLines : [t('place:share.unmeasured')]),
      entranceNote && t('place:note.quotation', {text: entranceNote}),
      place.osmWheelchairTag &&
        t(`fit:osmWheelchairTag.${place.osmWheelchairTag}`),
      ...listPlaceWarnings(place).map(warning => t(`place:${warning}.title`)),
      createMapUrl(place),
    ],
    '\n',
  );
  // U+00A0 is not in the GSM alphabet: it would halve the length of an SMS segment.
  return message.replaceAll('\u00a0', ' ');
}
