import { getDayNumber, getDeviceLocalTime, getYearStart, type LocalTime } from '../../domain/time';
import type { Locale } from '../../services/Locale';

export type DateFormatter = ReturnType<typeof createDateFormatter>;

const FALLBACK_LANGUAGE_TAG = 'en-GB';
const MAX_RECENT_DAY_COUNT = 90;

/**
 * Timelines and the calendar group days by Gregorian month, so a locale with other months, such as "fa-IR", would label
 * them wrongly. Hermes ignores the option `calendar: 'gregory'`.
 */
function hasGregorianMonths(languageTag: string): boolean {
  const monthFormat = new Intl.DateTimeFormat(languageTag, { month: 'long', timeZone: 'UTC' });
  return monthFormat.format(Date.UTC(2027, 0, 1)) === monthFormat.format(Date.UTC(2027, 0, 31));
}

function isYearImplied(localTime: LocalTime, today: LocalTime): boolean {
  const daysAgo = getDayNumber(today) - getDayNumber(localTime);
  return getYearStart(localTime) === getYearStart(today) || (daysAgo > 0 && daysAgo <= MAX_RECENT_DAY_COUNT);
}

/** Formats `LocalTime` values in the phone's locale. A date includes its year unless it is this year's or recent. */
export function createDateFormatter(locale: Locale, getCurrentTime: () => number) {
  let languageTag: string | undefined;

  function createFormat(options: Intl.DateTimeFormatOptions) {
    // Constructed on first use: Intl.DateTimeFormat is slow to create on Android.
    let format: Intl.DateTimeFormat | undefined;
    return (localTime: LocalTime) => {
      languageTag ??= hasGregorianMonths(locale.languageTag) ? locale.languageTag : FALLBACK_LANGUAGE_TAG;
      format ??= new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
      return format.format(localTime);
    };
  }

  const getToday = () => getDeviceLocalTime(getCurrentTime());

  function createFormatWithOptionalYear(options: Intl.DateTimeFormatOptions) {
    const formatWithoutYear = createFormat(options);
    const formatWithYear = createFormat({ ...options, year: 'numeric' });
    return (localTime: LocalTime) =>
      isYearImplied(localTime, getToday()) ? formatWithoutYear(localTime) : formatWithYear(localTime);
  }

  const formatDate = createFormatWithOptionalYear({ day: 'numeric', month: 'short' });

  function formatRelativeDate(localTime: LocalTime): string {
    const daysAgo = getDayNumber(getToday()) - getDayNumber(localTime);
    if (daysAgo === 0) return 'Today';
    if (daysAgo === 1) return 'Yesterday';
    return daysAgo > 1 && daysAgo < 7 ? `${daysAgo} days ago` : formatDate(localTime);
  }

  return {
    getToday,
    /** "7 Jan" */
    formatDate,
    /** "Today", "Yesterday", "4 days ago", then "12 Dec" */
    formatRelativeDate,
    /** "7 Jan 2027" */
    formatFullDate: createFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** "Thu 7 Jan" */
    formatWeekdayDate: createFormatWithOptionalYear({ weekday: 'short', day: 'numeric', month: 'short' }),
    /** "Thu" */
    formatWeekday: createFormat({ weekday: 'short' }),
    /** "January 2027" */
    formatMonth: createFormat({ month: 'long', year: 'numeric' }),
    /** "2027" */
    formatYear: createFormat({ year: 'numeric' }),
    /** "09:00" or "9:00 AM" */
    formatTime: createFormat({
      hour: locale.uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
    }),
  };
}
