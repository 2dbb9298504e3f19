import { createStore } from 'zustand/vanilla';

import { startPeriodicTask } from './periodicTask';
import { getDayNumber, getDeviceLocalTime, MINUTE_MS } from '../domain/time';
import { createDateFormatter } from '../lib/format/dateFormatter';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/System';

/** Holds the date formatter and replaces it when the day changes, so that "Today" is rendered again as "Yesterday". */
export function createDateStore({ locale, getCurrentTime, system }: Services) {
  const getCurrentDay = () => getDayNumber(getDeviceLocalTime(getCurrentTime()));
  const createState = () => ({
    dayNumber: getCurrentDay(),
    dateFormatter: createDateFormatter(locale, getCurrentTime),
  });
  const state = createStore(createState);

  function startDayTracking(): Unsubscribe {
    return startPeriodicTask(system, MINUTE_MS, () => {
      if (state.getState().dayNumber !== getCurrentDay()) state.setState(createState());
    });
  }

  return { state, startDayTracking };
}
