import type {TextTree} from './addManyForms';
import {createI18n, resources} from './createI18n';
import {LANGUAGES} from './languages';

function listEntries(tree: TextTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(tree: TextTree) {
  return Object.fromEntries(
    listEntries(tree)
      .filter(([key]) => !key.endsWith('_many'))
      .map(([key, text]) => [key, text.match(/{+[^}]*}*/g)?.sort() ?? []]),
  );
}

it.each(['nl', 'fr', 'de'] as const)(
  '%s has the keys and placeholders of en',
  language => {
    expect(getPlaceholdersByKey(resources[language])).toEqual(
      getPlaceholdersByKey(resources.en),
    );
  },
);

describe.each(LANGUAGES)('%s', language => {
  const entries = listEntries(resources[language]);

  it('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has a text for each of its plural categories', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const keys = entries.map(([key]) => key);

    const missingKeys = keys
      .filter(key => key.endsWith('_other'))
      .flatMap(key =>
        pluralCategories.map(category => key.replace(/other$/, category)),
      )
      .filter(key => !keys.includes(key));

    expect(missingKeys).toEqual([]);
  });
});

it.each([
  [0, '0 résultat'],
  [2, '2 résultats'],
  [1_000_000, '1\u202f000\u202f000 résultats'],
])('selects the French plural form for %d', (count, expected) => {
  expect(createI18n('fr').t('search:resultCount', {count})).toBe(expected);
});

it('returns a group of texts through the post-processor', () => {
  const {t} = createI18n('nl');

  expect(t('placeTypes:functionTypes', {returnObjects: true})).toHaveProperty(
    'bakery',
    'Bakkerij',
  );
});

it('inserts a non-breaking space between a number and its unit', () => {
  const {t} = createI18n('de');

  expect(t('units.hoursAndMinutes', {hours: 1, minutes: 5})).toBe(
    '1\u00a0Std. 5\u00a0Min.',
  );
});

it('inserts non-breaking spaces inside French quotation marks', () => {
  expect(createI18n('fr').t('moderation:quote', {text: '2 marches'})).toBe(
    '«\u00a02 marches\u00a0»',
  );
});
