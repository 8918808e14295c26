import Share from 'react-native-share';
import type {Sharing} from '../types/device';
import {existingFileUri} from './existingFileUri';

let releaseEarlierCaller = () => {};

export const sharing: Sharing = {
  async share(paths, type) {
    // iOS never answers an empty list.
    if (paths.length === 0) {
      return;
    }
    const urls = await Promise.all(paths.map(existingFileUri));
    // Android forgets a sheet's promise when the next sheet opens.
    releaseEarlierCaller();
    const replaced = new Promise<void>(resolve => {
      releaseEarlierCaller = resolve;
    });
    // The answer is of no use: Android calls many finished shares cancelled.
    await Promise.race([
      Share.open({urls, type, failOnCancel: false}),
      replaced,
    ]);
  },
};
