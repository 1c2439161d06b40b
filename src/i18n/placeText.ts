import type {i18n as I18n} from 'i18next';

import type {GroupProvenance, PlaceDetail, PlaceSummary} from '@/api/generated';
import {getCategory} from '@/domain/categories';

import {placeTypes} from './en/placeTypes';
import {capitalizeText, formatRelativeDate} from './format';
import {isKeyOf} from './isKeyOf';

type AddressFields = Pick<
  PlaceDetail,
  'address' | 'localizedAddresses' | 'city' | 'localizedCities' | 'postalCode'
>;

export const PART_SEPARATOR = ' · ';

/** Joins the parts that have text, each once. */
export function joinParts(
  parts: (string | null | undefined)[],
  separator = PART_SEPARATOR,
): string {
  return [...new Set(parts)].filter(Boolean).join(separator);
}

function formatOsmValue(value: string): string {
  return capitalizeText(value.replaceAll('_', ' '));
}

export function formatCategory(
  place: Pick<PlaceSummary, 'categoryId'>,
  {t}: I18n,
): string {
  return t(`categories:${getCategory(place.categoryId).key}`);
}

export function formatPlaceName(
  place: Pick<PlaceSummary, 'name' | 'localizedNames' | 'categoryId'>,
  i18n: I18n,
): string {
  return (
    place.localizedNames[i18n.language] ||
    place.name ||
    formatCategory(place, i18n)
  );
}

/** Returns the function type, such as "Bakery", or the category when there is none. */
export function formatFunctionType(
  place: Pick<PlaceSummary, 'categoryId' | 'functionType'>,
  i18n: I18n,
): string {
  const value = place.functionType;
  if (!value || value === 'yes') {
    return formatCategory(place, i18n);
  }
  return isKeyOf(placeTypes.functionTypes, value)
    ? i18n.t(`placeTypes:functionTypes.${value}`)
    : formatOsmValue(value);
}

/** Returns the function type for the line under the name, or null when it repeats the name. */
export function formatPlaceSubtitle(
  place: PlaceSummary,
  i18n: I18n,
): string | null {
  const functionType = formatFunctionType(place, i18n);
  return functionType === formatPlaceName(place, i18n) ? null : functionType;
}

export function formatFoodTypes(foodType: string | null, {t}: I18n): string[] {
  return (foodType ?? '')
    .split(';')
    .map(value => value.trim())
    .filter(Boolean)
    .map(value =>
      isKeyOf(placeTypes.foodTypes, value)
        ? t(`placeTypes:foodTypes.${value}`)
        : formatOsmValue(value),
    );
}

export function formatStreetAddress(
  place: AddressFields,
  {language}: I18n,
): string | null {
  return place.localizedAddresses[language] ?? place.address;
}

/** Returns an empty string when no part of the address is known. */
export function formatFullAddress(
  place: AddressFields,
  i18n: I18n,
  separator = ', ',
): string {
  const city = place.localizedCities[i18n.language] ?? place.city;
  return joinParts(
    [
      formatStreetAddress(place, i18n),
      joinParts([place.postalCode, city], ' '),
    ],
    separator,
  );
}

/** An imported group shows no date: its measuredAt is the last OSM edit, not a survey. */
export function formatProvenance(
  provenance: GroupProvenance,
  {t}: I18n,
  contributorCount = 0,
): string {
  if (provenance.source === 'osm') {
    return t('place:provenance.osm');
  }
  return joinParts([
    t('place:provenance.verified', {
      date: formatRelativeDate(provenance.measuredAt, t),
    }),
    contributorCount > 0
      ? t('place:provenance.contributorCount', {count: contributorCount})
      : null,
  ]);
}
