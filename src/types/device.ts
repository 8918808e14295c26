// What each adapter in src/native and its browser twin provide. Every path is
// relative to the app's own folder.

export interface FolderEntry {
  name: string;
  isFolder: boolean;
}

export interface Files {
  /** Makes the app's folder and keeps it out of cloud backups. */
  prepare(): Promise<void>;
  /** Null when there is no such file. */
  readAscii(path: string): Promise<string | null>;
  writeAscii(path: string, text: string): Promise<void>;
  /** Slower than `writeAscii` on a phone, so for short texts. */
  writeUtf8(path: string, text: string): Promise<void>;
  /** Makes parents too, and accepts a folder that exists. */
  makeFolder(path: string): Promise<void>;
  /** Files only. The target's folder must exist, and the target must not. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, and accepts a missing one. */
  remove(path: string): Promise<void>;
  /** Empty when there is no such folder. The app's own folder is `''`. */
  list(folder: string): Promise<FolderEntry[]>;
  /** A file's bytes, or null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The bytes of the files directly inside a folder. */
  sizeOfFilesIn(folder: string): Promise<number>;
  freeBytes(): Promise<number>;
}

export interface Sharing {
  /** Resolves alike whether the user shared or cancelled. */
  share(paths: string[], type: 'image/jpeg' | 'application/zip'): Promise<void>;
}

export interface Archive {
  /** Entries take their base names. Rejects unless the archive is whole. */
  zip(paths: string[], target: string): Promise<void>;
}

export interface PhotoLibrary {
  /** Where saved pictures land, for messages: "Photos" or "Downloads". */
  name: string;
  /** `album` is used where the permission given allows it. */
  save(path: string, album: string): Promise<void>;
}

export interface PickedImage {
  name: string;
  bytes: number;
  /** Brings the picture into the app's folder. */
  storeAt(path: string): Promise<void>;
  /** Drops the picker's temporary copy, if it is still there. */
  release(): Promise<void>;
}

export interface Picker {
  /** Null when the user cancels. */
  pickWatermark(): Promise<PickedImage | null>;
  /** Full size, in the order to import them. Empty when the user cancels. */
  pickPhotos(): Promise<PickedImage[]>;
}

export type PermissionName = 'camera' | 'photoLibrary';

export interface Permissions {
  /** Never prompts. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Prompts if the system allows, and says whether it is now granted. */
  request(name: PermissionName): Promise<boolean>;
  /** False where settings cannot be opened for the user, as in a browser. */
  openSettings(): Promise<boolean>;
}

export interface Note {
  hertz: number;
  /** From the start of the tone. */
  startMs: number;
  durationMs: number;
  /** From 0 to 1. */
  volume: number;
}

export interface Speaker {
  /** Readies the audio output, or lets it sleep. */
  setAwake(awake: boolean): Promise<void>;
  play(notes: Note[]): void;
}

export interface ScreenLock {
  /** The last call wins. */
  keepAwake(on: boolean): void;
}

export interface Instance {
  /**
   * Resolves once no other copy of the app, such as a second browser tab, is
   * using the files. Calls `onWait` if that is not at once.
   */
  claim(onWait: () => void): Promise<void>;
}

export interface BackButton {
  /** What a browser's Back does. With null, it leaves the app. */
  setHandler(onBack: (() => void) | null): void;
}
