/** How a long job says where it is, and learns that it should stop. */
export interface Watcher {
  onProgress(done: number, total: number): void;
  signal: AbortSignal;
}
