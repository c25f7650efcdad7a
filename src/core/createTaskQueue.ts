export type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. A failure doesn't stop later tasks. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The result is dropped, so that the queue retains no plaintext.
    lastTask = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  };
}
