import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {CameraView} from '../../native/camera/CameraView';
import type {CameraDriver} from '../../services/camera/cameraDriver';
import {OVERLAY} from '../../theme/colors';
import {SPACE} from '../../theme/metrics';
import type {Size} from '../../types/geometry';
import {Notice} from '../Notice';
import {FittedBox} from '../pictures/FittedBox';
import {Spinner} from '../Spinner';

interface Props {
  camera: CameraDriver;
  /** Drawn over the picture, in the photo's own coordinates. */
  children?(size: Size): ReactNode;
}

/** Belongs inside a `CameraGate`. */
export function LiveView({camera, children}: Props) {
  const {phase, message, aspect} = useStore(camera.store);
  return (
    <FittedBox aspect={aspect}>
      {size => (
        <>
          <CameraView events={camera.events} style={StyleSheet.absoluteFill} />
          {children?.(size)}
          {phase === 'starting' && <Spinner label="Starting the camera" />}
          {phase === 'interrupted' && (
            <View style={styles.cover}>
              <Notice title="Camera paused" message={message ?? undefined} />
            </View>
          )}
        </>
      )}
    </FittedBox>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: SPACE.s,
    backgroundColor: OVERLAY.shade,
  },
});
