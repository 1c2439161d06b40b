import {resolveLanguage} from './languages';

it.each([
  [['nl-BE', 'fr-BE'], 'nl'],
  [['fr'], 'fr'],
  [['tr-TR', 'de-Latn-BE', 'en-GB'], 'de'],
  [['frr-DE', 'es-ES'], 'en'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
