import { rankLocales } from './rankLocales';

it.each([
  ['en-GB', ['de-DE', 'en-AU', 'en-US', 'en-GB'], ['en-GB', 'en-US', 'en-AU']],
  ['en-DE', ['de-DE', 'en-AU', 'en-US'], ['en-US', 'en-AU']],
  ['de', ['de-AT', 'de_DE'], ['de_DE', 'de-AT']],
  ['zh-Hant-TW', ['cmn-Hans-CN', 'cmn-Hant-TW'], ['cmn-Hant-TW', 'cmn-Hans-CN']],
  ['fi-FI', ['fil-PH', 'en-US'], []],
])('ranks the locales for %s', (languageTag, locales, expectedLocales) => {
  expect(rankLocales(languageTag, locales)).toEqual(expectedLocales);
});
