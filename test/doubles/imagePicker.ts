// Stands in for react-native-image-picker. It notes when a picture would be
// encoded afresh, but hands over the test's own bytes at their own size.

import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import type * as Library from 'react-native-image-picker';
import {phone} from './phone';

type Picture = Exclude<typeof phone.pickerAnswer, 'error'>[number];

const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

function toAsset(
  {name, bytes, heic = false}: Picture,
  {quality = 1, assetRepresentationMode}: Library.ImageLibraryOptions,
): Library.Asset {
  const convertsHeic =
    phone.platform === 'android' && assetRepresentationMode !== 'current';
  const recompressed = quality < 1 || (heic && convertsHeic);
  const contents = heic && !recompressed ? HEIC : bytes;
  const extension = contents[0] === 0x89 ? 'png' : 'jpg';
  const copy = path.join(phone.temporaryFolder, `${randomUUID()}.${extension}`);
  fs.writeFileSync(copy, contents);
  phone.freeBytes = Math.max(phone.freeBytes - contents.length, 0);
  phone.picked.push({name, recompressed});
  return {
    uri: pathToFileURL(copy).href,
    fileName: phone.platform === 'ios' ? path.basename(copy) : name,
    fileSize: contents.length,
    type: `image/${extension}`,
  };
}

export const launchImageLibrary: typeof Library.launchImageLibrary =
  async options => {
    if (phone.pickerAnswer === 'error') {
      return {errorCode: 'others'};
    }
    const {selectionLimit = 1} = options;
    const chosen = phone.pickerAnswer.slice(0, selectionLimit || undefined);
    return chosen.length === 0
      ? {didCancel: true}
      : {assets: chosen.map(picture => toAsset(picture, options))};
  };
