import {Mutex} from 'async-mutex';
import {delay} from 'es-toolkit/promise';

// Chromium silently drops downloads beyond ten in a second.
const GAP_MS = 125;
// Nothing tells a page when the browser has opened the address.
const ADDRESS_LIFETIME_MS = 60_000;

const queue = new Mutex();

export function download(file: File): Promise<void> {
  return queue.runExclusive(async () => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFETIME_MS);
    await delay(GAP_MS);
  });
}
