export type SerialRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task once the tasks passed before it have settled. */
export function createSerialRunner(): SerialRunner {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
