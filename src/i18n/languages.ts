export const LANGUAGES = ['nl', 'fr', 'de', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Endonyms, so that users find their own language in any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  nl: 'Nederlands',
  fr: 'Français',
  de: 'Deutsch',
  en: 'English',
};

function isLanguage(subtag: string | undefined): subtag is Language {
  return LANGUAGES.some(language => language === subtag);
}

/** Returns the first supported language among BCP 47 languageTags, or DEFAULT_LANGUAGE. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const subtags = languageTags.map(tag => tag.toLowerCase().split('-')[0]);
  return subtags.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
