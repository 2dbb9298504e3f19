import { runInSlices } from './runInSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a task of 20 steps, each of which takes 1 ms. */
function startTask() {
  const progress = { stepCount: 0, result: null };
  jest.spyOn(performance, 'now').mockImplementation(() => progress.stepCount);
  function* runSteps() {
    while (++progress.stepCount < 20) yield;
    return 'complete';
  }
  const cancelTask = runInSlices(runSteps(), (result) => (progress.result = result));
  return { progress, cancelTask };
}

it('runs no step before it returns', () => {
  expect(startTask().progress.stepCount).toBe(0);
});

it('pauses after 6 ms', () => {
  const { progress } = startTask();

  jest.runOnlyPendingTimers();

  expect(progress.stepCount).toBe(6);
});

it('passes on the result after the last slice', () => {
  const { progress } = startTask();

  jest.runAllTimers();

  expect(progress.result).toBe('complete');
});

it('runs no slice after it is cancelled', () => {
  const { progress, cancelTask } = startTask();
  jest.runOnlyPendingTimers();

  cancelTask();
  jest.runAllTimers();

  expect(progress).toEqual({ stepCount: 6, result: null });
});
