import {newId} from '../../rules/ids';
import type {Session} from '../../types/records';

// Everything is relative to the app's folder, which moves when iOS updates it.

/** Each of these holds one folder a session. */
export const SESSION_FOLDERS = [
  'photos',
  'small',
  'thumbs',
  'finals',
  'outputs',
  'exports',
] as const;

export type SessionFolder = (typeof SESSION_FOLDERS)[number];

export const FOUND = 'found';
export const TEMPORARY = 'temporary';
export const TRASH = 'trash';
export const WATERMARKS = 'watermarks';

export function sessionFolder(kind: SessionFolder, sessionId: string): string {
  return `${kind}/${sessionId}`;
}

export function imagePath(
  kind: 'photos' | 'small' | 'thumbs' | 'finals',
  sessionId: string,
  stem: string,
): string {
  return `${sessionFolder(kind, sessionId)}/${stem}.jpg`;
}

export function runFolder(sessionId: string, runId: string): string {
  return `${sessionFolder('outputs', sessionId)}/${runId}`;
}

export function outputPath({id, output}: Session, fileName: string): string {
  return `${runFolder(id, output?.id ?? '')}/${fileName}`;
}

export function temporaryPath(extension = '.jpg'): string {
  return `${TEMPORARY}/${newId()}${extension}`;
}

export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function stemOf(fileName: string): string {
  return fileName.replace(/\.jpg$/, '');
}
