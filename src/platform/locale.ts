import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../services/Locale';

export function getDeviceLocale(): Locale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // expo-localization numbers weekdays from 1 for Sunday.
  return { languageTag, regionCode, uses24HourClock: uses24hourClock ?? true, firstWeekday: (firstWeekday ?? 2) - 1 };
}
