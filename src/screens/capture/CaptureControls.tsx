import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import type {Shooter} from '../../services/capture/shooter';
import {OVERLAY} from '../../theme/colors';
import {RADIUS, SPACE} from '../../theme/metrics';
import type {Session} from '../../types/records';

interface Props {
  shooter: Shooter;
  session: Session;
  isRetake: boolean;
}

export function CaptureControls({shooter, session, isRetake}: Props) {
  const isPaused = useStore(shooter.store, state => state.isPaused);
  const isFull = useStore(shooter.store, state => state.isFull);
  const {phase, abilities} = useStore(shooter.camera.store);

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {!isRetake && (
          <IconButton
            icon="camera-retake-outline"
            label="Retake Last"
            captioned
            once
            disabled={!session.slots.some(slot => slot.capture)}
            onPress={shooter.retakeLast}
          />
        )}
      </View>
      <Touchable
        aria-label="Shutter"
        once
        disabled={phase !== 'ready' || isFull}
        style={styles.shutter}
        onPress={shooter.pressShutter}>
        <View style={styles.shutterFace} />
      </Touchable>
      <View style={styles.side}>
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume Auto' : 'Pause Auto'}
          captioned
          onPress={() => shooter.setPaused(!isPaused)}
        />
        {abilities?.lock && (
          <IconButton
            icon="focus-auto"
            label="Refocus"
            captioned
            onPress={shooter.refocus}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.s,
  },
  side: {flex: 1, flexDirection: 'row'},
  shutter: {
    width: 68,
    height: 68,
    padding: 3,
    borderWidth: 4,
    borderColor: OVERLAY.solid,
    borderRadius: RADIUS.pill,
  },
  shutterFace: {
    flex: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY.solid,
  },
});
