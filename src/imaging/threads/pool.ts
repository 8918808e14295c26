import {Semaphore} from 'async-mutex';
import {reviveError, UnreadableImage} from '../UnreadableImage';
import type {Tasks} from './tasks';
import {withDeadline} from '../../native/withDeadline';

const TASK_DEADLINE_SECONDS = 120;

export interface Thread {
  tasks: Tasks;
  /** Absent for a thread that cannot be stopped. Such a thread is kept. */
  stop?(): void;
}

export type StartThread = (onCrash: (error: Error) => void) => Thread;

interface Pool {
  warmUp(): void;
  /** Runs on the lowest idle thread, and waits for one if all are busy. */
  run<T>(ask: (tasks: Tasks) => Promise<T>): Promise<T>;
}

interface Slot {
  thread?: Thread;
  /** Fails the task in hand. Set only while there is one. */
  abort?: (error: Error) => void;
}

export function createPool(count: number, startThread: StartThread): Pool {
  const slots: Slot[] = Array.from({length: count}, () => ({}));
  const idle = new Semaphore(count);

  function retire(slot: Slot) {
    if (slot.thread?.stop) {
      slot.thread.stop();
      slot.thread = undefined;
    }
  }

  function threadOf(slot: Slot) {
    return (slot.thread ??= startThread(error => {
      retire(slot);
      slot.abort?.(error);
    }));
  }

  async function runOn<T>(slot: Slot, ask: (tasks: Tasks) => Promise<T>) {
    const answer = new Promise<T>((resolve, reject) => {
      slot.abort = reject;
      ask(threadOf(slot).tasks).then(resolve, reject);
    });
    try {
      return await withDeadline(answer, TASK_DEADLINE_SECONDS);
    } catch (thrown) {
      const error = reviveError(thrown);
      // A bad file leaves the thread sound. Anything else may not have.
      if (!(error instanceof UnreadableImage)) {
        retire(slot);
      }
      throw error;
    } finally {
      slot.abort = undefined;
    }
  }

  return {
    warmUp: () => {
      threadOf(slots[0]);
    },
    run: ask =>
      idle.runExclusive(() =>
        runOn(
          slots.find(slot => !slot.abort)!,
          ask,
        ),
      ),
  };
}
