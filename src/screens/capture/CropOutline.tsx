import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {placeOn} from '../../components/pictures/placeOn';
import {boothCrop, WHOLE_FRAME} from '../../rules/crops';
import type {Shooter} from '../../services/capture/shooter';
import {OVERLAY} from '../../theme/colors';
import {RADIUS} from '../../theme/metrics';
import type {Session} from '../../types/records';

// A fade is no movement, and without it the flash would never be seen.
const FADE = {duration: 1200, reduceMotion: ReduceMotion.Never};

/** Shows where to lay the card, and flashes what each tone says. */
export function CropOutline({
  shooter,
  session,
}: {
  shooter: Shooter;
  session: Session;
}) {
  const cue = useStore(shooter.store, state => state.cue);
  const opacity = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    if (cue) {
      opacity.set(1);
      opacity.set(withTiming(0, FADE));
    }
  }, [cue, opacity]);

  return (
    <View style={[placeOn(boothCrop(session) ?? WHOLE_FRAME), styles.outline]}>
      {cue && (
        <Animated.View
          style={[styles.flash, {borderColor: OVERLAY[cue.tone]}, fading]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: 2,
    borderColor: OVERLAY.line,
    boxShadow: `0 0 0 1.5px ${OVERLAY.shade}`,
    borderRadius: RADIUS.control,
  },
  flash: {flex: 1, margin: -2, borderWidth: 12, borderRadius: RADIUS.control},
});
