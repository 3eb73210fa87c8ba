export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A failed task rejects only its own call. */
export function createTaskQueue(): TaskQueue {
  let previousResult: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousResult.then(task, task);
    previousResult = result;
    return result;
  };
}
