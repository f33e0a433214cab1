// Runs asynchronous tasks one at a time, in the order of submission.

/** A rejected task rejects its own result and does not block later tasks. */
export function createSerialExecutor() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function runSerially<Value>(task: () => Promise<Value>) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
