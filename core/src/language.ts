export const LANGUAGES = ['en', 'pt-BR'] as const;

export type Language = (typeof LANGUAGES)[number];

const LANGUAGES_BY_SUBTAG: Partial<Record<string, Language>> = {en: 'en', pt: 'pt-BR'};

function findLanguage(locale: string): Language | undefined {
  const [subtag = ''] = locale.toLowerCase().split('-');
  return LANGUAGES_BY_SUBTAG[subtag];
}

/** The first of the BCP 47 `preferredLocales` that has messages, or English. */
export function selectLanguage(preferredLocales: readonly string[]): Language {
  return preferredLocales.map(findLanguage).find(language => language !== undefined) ?? 'en';
}

/** Keeps the user's region where it shares `language`, so that `en-GB` gets its 24-hour clock. */
export function selectFormatLocale(
  language: Language,
  preferredLocales: readonly string[],
): string {
  return preferredLocales.find(locale => findLanguage(locale) === language) ?? language;
}
