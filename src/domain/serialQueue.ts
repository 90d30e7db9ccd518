export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  let previousTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    // The previous task's rejection went to its own caller, so `task` runs in either case.
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
