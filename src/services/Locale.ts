export interface Locale {
  /** BCP 47, such as "en-GB". */
  languageTag: string;
  /** ISO 3166-1 alpha-2, such as "GB". */
  regionCode: string | null;
  uses24HourClock: boolean;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
}
