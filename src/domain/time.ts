import type { Session } from './records';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * A calendar date and clock time without a zone, encoded as the epoch milliseconds of that reading in UTC.
 * Read it with the `getUTC*` methods, so that the device's time zone has no effect.
 */
export type LocalTime = number;

type SessionStart = Pick<Session, 'startedAt' | 'utcOffsetMin'>;

/** Returns the device's offset, in minutes east of UTC, at `epochMs`. */
export function getDeviceUtcOffsetMin(epochMs: number): number {
  // Subtraction, because negating an offset of 0 gives -0, which Firestore stores as a double.
  return 0 - new Date(epochMs).getTimezoneOffset();
}

export function getDeviceLocalTime(epochMs: number): LocalTime {
  return epochMs + getDeviceUtcOffsetMin(epochMs) * MINUTE_MS;
}

/** Returns the date and time at which the session started, in the zone where it was logged. */
export function getLocalStartTime(session: SessionStart): LocalTime {
  return session.startedAt + session.utcOffsetMin * MINUTE_MS;
}

/**
 * Moves a session's start to `localTime`. A session logged in the device's zone takes that zone's offset on the new
 * date, which follows daylight saving; a session logged elsewhere keeps its offset.
 */
export function moveSessionStart(
  session: SessionStart,
  localTime: LocalTime,
  getUtcOffsetMin: (epochMs: number) => number = getDeviceUtcOffsetMin,
): SessionStart {
  const isInDeviceZone = session.utcOffsetMin === getUtcOffsetMin(session.startedAt);
  const estimatedStartedAt = localTime - session.utcOffsetMin * MINUTE_MS;
  const utcOffsetMin = isInDeviceZone ? getUtcOffsetMin(estimatedStartedAt) : session.utcOffsetMin;
  return { startedAt: localTime - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

/** Returns the number of calendar days since 1970-01-01. */
export function getDayNumber(localTime: LocalTime): number {
  return Math.floor(localTime / DAY_MS);
}

/** `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function getWeekStart(localTime: LocalTime, firstWeekday: number): LocalTime {
  const daysSinceWeekStart = (new Date(localTime).getUTCDay() - firstWeekday + 7) % 7;
  return (getDayNumber(localTime) - daysSinceWeekStart) * DAY_MS;
}

export function getMonthStart(localTime: LocalTime): LocalTime {
  const date = new Date(localTime);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth());
}

export function getYearStart(localTime: LocalTime): LocalTime {
  return Date.UTC(new Date(localTime).getUTCFullYear(), 0);
}
