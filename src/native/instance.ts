import type {Instance} from '../types/device';

// A phone runs one copy of an app at a time.
export const instance: Instance = {async claim() {}};
