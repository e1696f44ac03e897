/** Returns a function that starts each task once all tasks passed to it earlier have settled. */
export function createSerialRunner() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function runSerially<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
