// A phone's background runtime: a bare context that gets each worklet as the
// code that Babel wrote for it, with a copy of its closure and nothing else.

import {types} from 'node:util';
import vm from 'node:vm';

type Realm = typeof globalThis;

interface Worklet {
  name: string;
  __closure?: unknown;
  __initData?: {code: string};
}

/** Skia's objects and synchronizables cross runtimes by reference. */
const isShared = (value: object) =>
  '__box' in value || '__synchronizableRef' in value;

const isPlain = (value: object) =>
  Object.getPrototypeOf(Object.getPrototypeOf(value) ?? {}) === null;

/** Copies as the library does: data by value, an error without its class. */
function copyInto(
  realm: Realm,
  value: unknown,
  copyFunction: (worklet: Worklet) => unknown,
): unknown {
  const copy = (part: unknown) => copyInto(realm, part, copyFunction);
  if (typeof value === 'function') {
    return copyFunction(value);
  }
  if (typeof value !== 'object' || value === null || isShared(value)) {
    return value;
  }
  if (Array.isArray(value)) {
    return realm.Array.from(value, copy);
  }
  if (types.isTypedArray(value)) {
    return new realm[value.constructor.name as 'Uint8Array'](
      value as Uint8Array,
    );
  }
  if (types.isNativeError(value)) {
    const {name, message, stack} = value;
    return Object.assign(new realm.Error(message), {name, stack});
  }
  if (!isPlain(value)) {
    throw new Error(`A ${value.constructor.name} cannot cross runtimes.`);
  }
  return realm.Object.fromEntries(
    Object.entries(value).map(([key, part]) => [key, copy(part)]),
  );
}

export class BareRuntime {
  // An ordinary global object: one that Node watches makes `Math` very slow.
  private context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  private compiled = new Map<string, Function>();

  call(worklet: Function, args: unknown[]): unknown {
    const [run, ...copies] = this.copyIn([worklet, ...args]) as [Function];
    try {
      return this.copyOut(run(...copies));
    } catch (error) {
      throw this.copyOut(error);
    }
  }

  private copyIn(value: unknown) {
    const unpacked = new Map<Worklet, unknown>();
    const copy = (part: unknown): unknown =>
      copyInto(this.context as Realm, part, worklet => {
        if (!unpacked.has(worklet)) {
          unpacked.set(worklet, this.unpack(worklet, copy(worklet.__closure)));
        }
        return unpacked.get(worklet);
      });
    return copy(value);
  }

  private copyOut(value: unknown) {
    return copyInto(globalThis, value, ({name}) => {
      throw new Error(`The function ${name} cannot leave its runtime.`);
    });
  }

  private unpack({name, __initData}: Worklet, __closure: unknown) {
    // Stricter than a phone, which fails only once the function is called.
    if (!__initData) {
      throw new Error(`${name} is reached by a worklet but is not one.`);
    }
    if (Object.values(__closure ?? {}).includes(undefined)) {
      throw new Error(`${name} captures something that is defined after it.`);
    }
    const {code} = __initData;
    if (!this.compiled.has(code)) {
      this.compiled.set(code, vm.runInContext(code, this.context));
    }
    const self = {__closure, _recur: undefined};
    self._recur = this.compiled.get(code)!.bind(self);
    return self._recur;
  }
}
