// Stands in for react-native-share.

import {XMLParser} from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import type Library from 'react-native-share';
import {fault, neverSettles} from './nativeCall';
import {phone} from './phone';

const PROVIDER_PATHS = path.join(
  __dirname,
  '../../android/app/src/main/res/xml/share_download_paths.xml',
);

function isCoveredByProvider(file: string) {
  const {paths} = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  }).parse(fs.readFileSync(PROVIDER_PATHS));
  return [paths['files-path'] ?? []]
    .flat()
    .some(root =>
      file.startsWith(path.join(phone.documentsFolder, root.path, '/')),
    );
}

function attach(url: string) {
  if (!url.startsWith('file://')) {
    throw fault(`${url} would be shared as text`);
  }
  const file = fileURLToPath(url);
  if (phone.platform === 'android' && !isCoveredByProvider(file)) {
    throw fault(`The share provider does not cover ${file}`);
  }
  if (!fs.existsSync(file)) {
    throw fault(`The sheet would offer ${file}, which is missing`);
  }
  return {name: path.basename(file), bytes: fs.readFileSync(file)};
}

const open: typeof Library.open = async ({
  urls = [],
  type,
  filenames,
  failOnCancel = true,
}) => {
  if (filenames) {
    throw fault('Android appends `filenames` to the paths');
  }
  const files = urls.map(attach);
  if (files.length === 0 || phone.shareAnswer === 'stayOpen') {
    return neverSettles();
  }
  if (phone.shareAnswer === 'share') {
    phone.shared.push({type, files});
    // Android goes by a result code that most receiving apps never set.
    if (phone.platform === 'ios') {
      return {success: true, message: 'com.apple.UIKit.activity.AirDrop'};
    }
  }
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return {success: false, dismissedAction: true, message: ''};
};

export default {open};
