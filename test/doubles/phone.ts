// The phone that the doubles share. A test sets and reads `phone`, which is new
// for each test and outlives the app's modules.

import {jest} from '@jest/globals';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {AppStateStatus} from 'react-native';
import type {Note, PermissionName} from '../../src/types/device';

declare const PHONE_PLATFORM: 'ios' | 'android';

export interface FileOperation {
  name:
    | 'exists'
    | 'stat'
    | 'read'
    | 'readFile'
    | 'readDir'
    | 'getFSInfo'
    | 'listContents'
    | 'mkdir'
    | 'writeFile'
    | 'moveFile'
    | 'unlink'
    | 'zip';
  /** Relative to the app's folder, as is `to`. */
  path: string;
  to?: string;
  changesDisk: boolean;
}

/**
 * `short` and `killMidWrite` leave half a file. On an operation that writes no
 * file they are the same as `fail` and `kill`, which change nothing.
 */
export type Mishap = 'fail' | 'short' | 'kill' | 'killMidWrite';

export interface NamedFile {
  name: string;
  bytes: Buffer;
}

interface PhoneState {
  androidApi: number;
  appState: AppStateStatus;
  isKilled: boolean;

  /** Writes use it up, and one that does not fit leaves a short file. */
  freeBytes: number;
  beforeFileOperation: (operation: FileOperation) => Mishap | void;

  /** `photoLibrary` is add-only on iOS, and counts on Android up to API 28. */
  permissions: Record<
    PermissionName | 'fullPhotoLibrary',
    'notAsked' | 'granted' | 'refused' | 'restricted'
  >;
  /** What the user taps when prompted. */
  answers: Record<PermissionName | 'fullPhotoLibrary', 'allow' | 'refuse'>;
  prompts: string[];
  settingsOpened: boolean;

  /** With `stayOpen` the sheet never answers. */
  shareAnswer: 'share' | 'cancel' | 'stayOpen';
  /** One entry for each sheet that delivered its files. */
  shared: {type?: string; files: NamedFile[]}[];

  saved: (NamedFile & {album: string | null})[];
  saveAttempts: number;
  /** The attempt that fails, counted from 1 over the whole test. */
  failingSave: number | null;

  /** What the user picks. Empty is a cancel; `heic` is how Photos keeps it. */
  pickerAnswer: {name: string; bytes: Uint8Array; heic?: boolean}[] | 'error';
  picked: {name: string; recompressed: boolean}[];

  /** `startMs` counts from the call that played the note. */
  sounded: Note[];
  audioWorks: boolean;
  musicPlaying: boolean;
  keptAwake: boolean;

  /** What would crash or silently misbehave on a phone. Any fails the test. */
  faults: string[];
}

const freshState = (): PhoneState => ({
  androidApi: 35,
  appState: 'active',
  isKilled: false,
  freeBytes: 20e9,
  beforeFileOperation: () => {},
  permissions: {
    camera: 'notAsked',
    photoLibrary: 'notAsked',
    fullPhotoLibrary: 'notAsked',
  },
  answers: {camera: 'allow', photoLibrary: 'allow', fullPhotoLibrary: 'allow'},
  prompts: [],
  settingsOpened: false,
  shareAnswer: 'share',
  shared: [],
  saved: [],
  saveAttempts: 0,
  failingSave: null,
  pickerAnswer: [],
  picked: [],
  sounded: [],
  audioWorks: true,
  musicPlaying: true,
  keptAwake: false,
  faults: [],
});

const disk = fs.mkdtempSync(path.join(os.tmpdir(), 'cardstill-phone-'));

/** One run of the app. */
interface Launch {
  isRunning: boolean;
}

/** Each listener, with the run that added it. */
export const appStateListeners = new Map<
  (state: AppStateStatus) => void,
  Launch
>();

// What a test file imports at its top is alive at the start of every test.
const importLaunch: Launch = {isRunning: true};
let launch = importLaunch;
let relaunches = 0;
let onKilled: (() => void)[] = [];

function container() {
  return path.join(disk, `app-${PHONE_PLATFORM === 'ios' ? relaunches : 0}`);
}

export const phone = {
  ...freshState(),
  platform: PHONE_PLATFORM,
  documentsFolder: '',
  temporaryFolder: '',

  /** Where a path in the app's folder is on the real disk just now. */
  path(relative = ''): string {
    return path.join(phone.documentsFolder, 'cardstill', relative);
  },

  /** Wrap it in `act` when screens are mounted. */
  setAppState(state: AppStateStatus): void {
    phone.appState = state;
    for (const [listener, {isRunning}] of [...appStateListeners]) {
      if (isRunning) {
        listener(state);
      }
    }
  },

  /** From now on no file call from a module that is loaded ever settles. */
  kill(): void {
    importLaunch.isRunning = false;
    launch.isRunning = false;
    phone.isKilled = true;
    phone.keptAwake = false;
    onKilled.splice(0).forEach(resolve => resolve());
  },

  /** To race against work that a kill would leave hanging. */
  async whenKilled(): Promise<void> {
    if (!phone.isKilled) {
      await new Promise<void>(resolve => onKilled.push(resolve));
    }
  },

  /**
   * Kills the app and forgets its modules, so that the next `require` starts it
   * anew. Temporary files go, and on iOS the app's folders move.
   */
  relaunch(): void {
    phone.kill();
    fs.rmSync(phone.temporaryFolder, {recursive: true});
    const before = container();
    relaunches++;
    fs.renameSync(before, container());
    start();
    jest.resetModules();
  },
};

function mountContainer() {
  phone.documentsFolder = path.join(container(), 'documents');
  phone.temporaryFolder = path.join(container(), 'tmp');
  fs.mkdirSync(phone.documentsFolder, {recursive: true});
  fs.mkdirSync(phone.temporaryFolder, {recursive: true});
}

function start() {
  launch = {isRunning: true};
  phone.isKilled = false;
  phone.appState = 'active';
  mountContainer();
}

/** A double calls this as it loads, to learn which run it belongs to. */
export function currentLaunch(): Launch {
  return launch;
}

export function eraseDisk(): void {
  onKilled = [];
  phone.kill();
  fs.rmSync(disk, {recursive: true, force: true});
}

export function resetPhone(): void {
  eraseDisk();
  Object.assign(phone, freshState());
  relaunches = 0;
  importLaunch.isRunning = true;
  start();
}

mountContainer();
