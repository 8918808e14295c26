import {useEffect} from 'react';
import {discard} from '../../services/storage/safeFiles';

/** Removes the file once it is replaced or its screen closes. */
export function useTemporaryFile(path: string | undefined): void {
  useEffect(
    () => () => {
      if (path) {
        discard(path);
      }
    },
    [path],
  );
}
