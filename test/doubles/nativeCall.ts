// How a call into native code can end badly.

import {phone} from './phone';

export function nativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), {code});
}

export function neverSettles<T>(): Promise<T> {
  return new Promise(() => {});
}

/** Fails the test even if the app catches the error. */
export function fault(description: string): Error {
  phone.faults.push(description);
  return new Error(description);
}
