import type {i18n as I18n} from 'i18next';

import type {PlaceSummary} from '@/api/generated';

import type {place} from './en/place';

type Details = PlaceSummary['details'];
type FeatureKey = Exclude<keyof typeof place.feature, 'maxHeightM'>;

const ANY_VALUE = /./;
const PUBLIC_ACCESS = /^(yes|public|permissive)$/;

/** For each OSM tag, the first pattern that matches its value selects the text. */
const FEATURE_RULES: Record<string, [RegExp, FeatureKey][]> = {
  maxheight: [
    [/^(none|default|no_sign|unsigned)$/, 'noMaxHeight'],
    [ANY_VALUE, 'maxHeight'],
  ],
  parking: [
    [/^surface$/, 'surfaceParking'],
    [
      /^(lane|street_side|shoulder|on_kerb|half_on_kerb|layby)$/,
      'streetParking',
    ],
    [/^underground$/, 'undergroundParking'],
    [/^multi-storey$/, 'multiStoreyParking'],
    [/^rooftop$/, 'rooftopParking'],
    [/^(?!yes$|no$)./, 'parking'],
  ],
  'wheelchair:turning_circle': [
    [/^yes$/, 'turningSpace'],
    [/^no$/, 'noTurningSpace'],
  ],
  'toilets:position': [
    [/seated/, 'seatedToilet'],
    [/squat/, 'squatToilet'],
    [/^urinal$/, 'urinalOnly'],
  ],
  fee: [
    [/^yes$/, 'paid'],
    [/^no$/, 'free'],
    [ANY_VALUE, 'fee'],
  ],
  access: [
    [PUBLIC_ACCESS, 'openToAll'],
    [/^customers$/, 'customersOnly'],
    [ANY_VALUE, 'access'],
  ],
  'toilets:access': [
    [PUBLIC_ACCESS, 'toiletOpenToAll'],
    [/^customers$/, 'toiletCustomersOnly'],
    [ANY_VALUE, 'toiletAccess'],
  ],
  centralkey: [
    [/^yes$/, 'keyNeeded'],
    [/^no$/, 'noKeyNeeded'],
    [/^eurokey$/, 'eurokeyNeeded'],
    [ANY_VALUE, 'key'],
  ],
  changing_table: [
    [/^yes$/, 'changingTable'],
    [/^limited$/, 'limitedChangingTable'],
    [/^no$/, 'noChangingTable'],
  ],
  backrest: [
    [/^yes$/, 'backrest'],
    [/^no$/, 'noBackrest'],
  ],
  armrest: [
    [/^(yes|[1-9])$/, 'armrests'],
    [/^(no|0)$/, 'noArmrests'],
  ],
};

const METRES_PATTERN = /^(\d+(?:[.,]\d+)?) ?m?$/;
const DESCRIPTION_TAG = 'wheelchair:description';

/** Returns the short facts among a place's OSM tags, such as "Customers only". */
export function formatPlaceFeatures(details: Details, {t}: I18n): string[] {
  return Object.entries(FEATURE_RULES).flatMap(([tag, rules]): string[] => {
    const value = details[tag]?.trim() ?? '';
    const metres = tag === 'maxheight' && METRES_PATTERN.exec(value)?.[1];
    if (metres) {
      return [
        t('place:feature.maxHeightM', {
          heightM: Number(metres.replace(',', '.')),
        }),
      ];
    }
    const key = rules.find(([pattern]) =>
      pattern.test(value.toLowerCase()),
    )?.[1];
    return key ? [t(`place:feature.${key}`, {value})] : [];
  });
}

/** Returns OSM's free-text notes: in the app's language where there is one, else in any. */
export function listOsmDescriptions(
  details: Details,
  {language}: I18n,
): string[] {
  const accessDescription =
    details[`${DESCRIPTION_TAG}:${language}`] ??
    details[DESCRIPTION_TAG] ??
    Object.entries(details).find(([tag]) =>
      tag.startsWith(DESCRIPTION_TAG),
    )?.[1];
  return [...new Set([accessDescription, details.description])].filter(
    text => text !== undefined,
  );
}
