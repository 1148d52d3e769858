export const LANGUAGES = ['en', 'de', 'es', 'nl', 'ca'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

/** Resolves 'system' to the first supported language among the device's BCP 47 tags. */
export function resolveLanguage(setting: LanguageSetting, deviceLanguageTags: string[]): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageTags.map(findLanguage).find(Boolean) ?? 'en';
}

/** The locale for numbers and dates: the device's regional form of `language`, if it has one. */
export function resolveLocale(language: Language, deviceLanguageTags: string[]): string {
  return deviceLanguageTags.find((tag) => findLanguage(tag) === language) ?? language;
}
