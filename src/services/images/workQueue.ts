import {Semaphore} from 'async-mutex';
import {THREAD_COUNT} from '../../imaging/images';

const PRIORITIES = {onScreen: 3, process: 2, inspection: 1, ahead: 0};

type Urgency = keyof typeof PRIORITIES;

const threads = new Semaphore(THREAD_COUNT);
const underWay = new Map<string, Promise<unknown>>();

/** Runs a task when a thread is free, unless it is unwanted by then. */
export function schedule<T>(
  urgency: Urgency,
  signal: AbortSignal,
  task: () => Promise<T>,
): Promise<T | undefined> {
  return threads.runExclusive(
    () => (signal.aborted ? undefined : task()),
    1,
    PRIORITIES[urgency],
  );
}

/** Callers who want the same thing at the same time share one task. */
export function shared<T>(name: string, task: () => Promise<T>): Promise<T> {
  if (!underWay.has(name)) {
    underWay.set(
      name,
      task().finally(() => underWay.delete(name)),
    );
  }
  return underWay.get(name) as Promise<T>;
}

export async function finishSharedTasks(): Promise<void> {
  await Promise.allSettled([...underWay.values()]);
}
