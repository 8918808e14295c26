import {useEffect, useState} from 'react';
import {Image, type ImageProps} from 'react-native';
import {openFileUri} from '../../native/fileUri';

interface Props extends Omit<ImageProps, 'source'> {
  /** Relative to the app's folder. */
  path: string;
}

type Opened = Awaited<ReturnType<typeof openFileUri>>;

/** When the path changes, the old picture stays until the new one is there. */
export function StoredImage({path, ...image}: Props) {
  const [opened, setOpened] = useState<Opened | null>(null);

  useEffect(() => {
    let isWanted = true;
    openFileUri(path).then(
      file => (isWanted ? setOpened(file) : file.close()),
      () => isWanted && setOpened(null),
    );
    return () => {
      isWanted = false;
    };
  }, [path]);
  useEffect(() => opened?.close, [opened]);

  return (
    opened && (
      <Image
        source={{uri: opened.uri}}
        resizeMode="contain"
        fadeDuration={0}
        {...image}
      />
    )
  );
}
