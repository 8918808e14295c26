import {afterEach, beforeEach, expect, jest, test} from '@jest/globals';
import {createPool} from '../../src/imaging/threads/pool';
import type {Tasks} from '../../src/imaging/threads/tasks';
import {unreadableInJob} from '../../src/imaging/UnreadableImage';
import {neverSettles} from '../doubles/nativeCall';

function poolOf(count: number) {
  const started: {
    tasks: Tasks;
    stop: () => void;
    crash: (error: Error) => void;
  }[] = [];
  const pool = createPool(count, crash => {
    const thread = {tasks: {} as Tasks, stop: jest.fn(), crash};
    started.push(thread);
    return thread;
  });
  /** Gives the number of the thread that did the work. */
  const work = (until?: Promise<unknown>) =>
    pool.run(async tasks => {
      await until;
      return started.findIndex(thread => thread.tasks === tasks);
    });
  return {pool, started, work};
}

const after = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('calls made one after another all use the warm thread', async () => {
  const {pool, started, work} = poolOf(3);
  expect(started).toHaveLength(0);
  pool.warmUp();
  expect(started).toHaveLength(1);
  expect([await work(), await work()]).toEqual([0, 0]);
  expect(jest.getTimerCount()).toBe(0);
});

test('an extra call waits for the first thread to come free', async () => {
  const {work} = poolOf(2);
  const all = Promise.all([work(after(200)), work(after(100)), work()]);
  await jest.advanceTimersByTimeAsync(200);
  expect(await all).toEqual([0, 1, 1]);
});

test('a crash fails the call in hand, and the next gets a new thread', async () => {
  const {started, work} = poolOf(1);
  const calls = Promise.allSettled([work(neverSettles()), work()]);
  await jest.advanceTimersByTimeAsync(0);
  started[0].crash(new Error('Out of memory'));
  expect(await calls).toMatchObject([
    {reason: {message: 'Out of memory'}},
    {value: 1},
  ]);
});

test('a thread that crashed while idle is replaced', async () => {
  const {pool, started, work} = poolOf(1);
  pool.warmUp();
  started[0].crash(new Error('Failed to load'));
  expect(await work()).toBe(1);
});

test('a thread that goes silent is stopped and replaced', async () => {
  const {started, work} = poolOf(1);
  const calls = Promise.allSettled([work(neverSettles()), work()]);
  await jest.runAllTimersAsync();
  expect(await calls).toMatchObject([{status: 'rejected'}, {value: 1}]);
  expect(started[0].stop).toHaveBeenCalled();
});

test('an unreadable image costs no thread', async () => {
  const {pool, work} = poolOf(1);
  await expect(
    pool.run(() => Promise.reject(unreadableInJob('a.jpg'))),
  ).rejects.toHaveProperty('path', 'a.jpg');
  expect(await work()).toBe(0);
});
