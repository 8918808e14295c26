/** Rejects if `work` has not settled in time. The work itself goes on. */
export function withDeadline<T>(work: Promise<T>, ms: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, ms, new Error(`No answer in ${ms} ms`));
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
