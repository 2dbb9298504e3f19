import { advanceTime, fillField, pressControl } from './renderApp';

/** Runs the timers in which the index and the results are computed. */
export const waitForResults = () => advanceTime(10);

export async function openSearch() {
  await pressControl('tab', 'Search');
  await waitForResults();
}

export async function enterQuery(query) {
  await fillField('Search your journal', query);
  await waitForResults();
}
