/**
 * Rejects if `work` has not settled in time. It counts ticks rather than
 * reading the clock, so time that the app spends suspended does not count.
 */
export function withDeadline<T>(work: Promise<T>, seconds: number): Promise<T> {
  return new Promise((resolve, reject) => {
    let left = seconds;
    const ticker = setInterval(() => {
      if (--left <= 0) {
        clearInterval(ticker);
        reject(new Error(`No answer in ${seconds} seconds.`));
      }
    }, 1000);
    work.finally(() => clearInterval(ticker)).then(resolve, reject);
  });
}
