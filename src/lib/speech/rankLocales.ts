/** The region to prefer for a language whose main region is not its own code, as it is in "de-DE". */
const DEFAULT_REGIONS: Record<string, string> = { en: 'us', pt: 'br', zh: 'cn' };
/** Android's recognizer lists Mandarin as "cmn". */
const LANGUAGE_ALIASES: Record<string, string> = { cmn: 'zh' };

/** Returns the lowercase language and region of a tag such as "en_GB" or "zh-Hant-TW". */
export function parseLanguageTag(languageTag: string): { language: string; region: string | undefined } {
  const [language = '', ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  return {
    language: LANGUAGE_ALIASES[language] ?? language,
    region: subtags.find((subtag) => /^([a-z]{2}|\d{3})$/.test(subtag)),
  };
}

/** Returns the `locales` in the language of `languageTag`: its own region first, then the language's main region. */
export function rankLocales(languageTag: string, locales: readonly string[]): string[] {
  const { language, region } = parseLanguageTag(languageTag);
  const regionsByAscendingPriority = [DEFAULT_REGIONS[language] ?? language, region];
  const getPriority = (locale: string) => regionsByAscendingPriority.indexOf(parseLanguageTag(locale).region);

  return locales
    .filter((locale) => parseLanguageTag(locale).language === language)
    .sort((left, right) => getPriority(right) - getPriority(left));
}
