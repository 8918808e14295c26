import {createPool} from './pool';
import {startThread, THREAD_COUNT} from './startThread';

export const threads = createPool(THREAD_COUNT, startThread);
