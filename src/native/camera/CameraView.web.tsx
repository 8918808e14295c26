import {useCallback, type CSSProperties} from 'react';
import {View} from 'react-native';
import type {CameraViewProps} from './props';
import {openWebcam} from './webcam/openWebcam.web';

export function CameraView({events, style}: CameraViewProps) {
  const attach = useCallback(
    (video: HTMLVideoElement) => openWebcam(video, events),
    [events],
  );

  return (
    <View style={style}>
      <video ref={attach} style={videoStyle} muted playsInline aria-hidden />
    </View>
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  pointerEvents: 'none',
};
