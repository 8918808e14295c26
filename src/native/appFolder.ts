import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';

const APP_FOLDER = `${DocumentDirectoryPath}/cardstill`;

/** Never store the result: iOS moves the documents folder on an update. */
export function absolutePath(path: string): string {
  return path === '' ? APP_FOLDER : `${APP_FOLDER}/${path}`;
}

export function toFileUri(path: string): string {
  const segments = absolutePath(path).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}
