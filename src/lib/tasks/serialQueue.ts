/** Returns a function that runs tasks one at a time, in call order. A rejected task does not stop later ones. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function runSerially<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
