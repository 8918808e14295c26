// Makes CanvasKit's objects live and die as native Skia's do.

import {fault} from './nativeCall';

interface SkiaObject {
  __typename__?: string;
}

/** These have no `dispose` on a phone, or hold no memory to speak of. */
const LEFT_TO_THE_COLLECTOR = [undefined, 'Canvas', 'Rect'];

const live = new Set<SkiaObject>();

/** How many objects of each type have been made and not disposed. */
export function liveSkiaObjects(): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const {__typename__: type = ''} of live) {
    counts[type] = (counts[type] ?? 0) + 1;
  }
  return counts;
}

const isSkiaObject = (value: unknown): value is SkiaObject =>
  typeof value === 'object' &&
  value !== null &&
  'CanvasKit' in value &&
  !('__box' in value);

/** Watches an object, and every Skia object that comes from it. */
export function watch<T extends object>(object: T): T {
  const type = (object as SkiaObject).__typename__;
  let isDisposed = false;
  if (!LEFT_TO_THE_COLLECTOR.includes(type)) {
    live.add(object);
  }
  const watchIfSkia = (value: unknown) =>
    isSkiaObject(value) ? watch(value) : value;

  return new Proxy(object, {
    // What tells the worklets library to pass an object by reference.
    has: (target, key) => key === '__box' || key in target,

    get(target, key) {
      if (isDisposed && key !== 'dispose') {
        throw fault(`A Skia ${type} was used after it was disposed.`);
      }
      const member = Reflect.get(target, key);
      if (typeof member !== 'function') {
        return watchIfSkia(member);
      }
      return (...args: unknown[]) => {
        if (key === 'dispose') {
          isDisposed = true;
          live.delete(target);
        }
        return watchIfSkia(member.apply(target, args));
      };
    },
  });
}
