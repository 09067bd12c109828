export type RunSerially = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after all earlier ones have settled. */
export function createSerialQueue(): RunSerially {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
