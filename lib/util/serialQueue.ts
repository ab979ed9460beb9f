import noop from 'lodash/noop';

/** Runs `task` after every task enqueued before it has settled. */
export type Enqueue = <T>(task: () => Promise<T>) => Promise<T>;

export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(noop);
    return result;
  };
}
