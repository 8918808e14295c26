import type {PickedImage, Picker} from '../types/device';
import {writeFile} from './opfs.web';

// What Skia decodes. Safari converts HEIC when it is left off this list.
const ACCEPTED_TYPES = 'image/jpeg,image/png,image/webp';

const naturalOrder = new Intl.Collator('en', {numeric: true});

function chooseFiles({multiple}: {multiple: boolean}): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES;
  input.multiple = multiple;
  input.hidden = true;
  // Safari can drop the events of an input that is outside the document.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

function toPickedImage(file: File): PickedImage {
  return {
    name: file.name,
    bytes: file.size,
    storeAt: path => writeFile(path, file),
    // The file is the user's own, not a copy.
    async release() {},
  };
}

// Without its extension "card.jpg" comes before "card (2).jpg".
function stem(file: File) {
  return file.name.replace(/\.[^.]*$/, '');
}

export const picker: Picker = {
  async pickWatermark() {
    const [file] = await chooseFiles({multiple: false});
    return file ? toPickedImage(file) : null;
  },

  async pickPhotos() {
    const chosen = await chooseFiles({multiple: true});
    return chosen
      .sort((a, b) => naturalOrder.compare(stem(a), stem(b)))
      .map(toPickedImage);
  },
};
