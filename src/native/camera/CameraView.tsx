import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {callback} from 'react-native-nitro-modules';
import {
  CommonResolutions,
  NativePreviewView,
  usePhotoOutput,
  usePreviewOutput,
  type PreviewView,
} from 'react-native-vision-camera';
import type {Point, Size} from '../../types/geometry';
import {capturePhoto} from './capturePhoto';
import {lensControls} from './lensControls';
import {meterAndLock} from './meterAndLock';
import {openSession} from './openSession';
import type {CameraViewProps} from './props';
import {useSampleOutput} from './useSampleOutput';

/**
 * The rear camera. Its outputs follow no orientation sensor and so stay in
 * portrait, since a phone lying flat reports whichever way it last tilted.
 */
export function CameraView({events, style}: CameraViewProps) {
  const preview = usePreviewOutput();
  const samples = useSampleOutput(events);
  const photos = usePhotoOutput({
    targetResolution: CommonResolutions.UHD_4_3,
    // iOS would write HEIC, which Skia cannot decode.
    containerFormat: 'jpeg',
  });
  const box = useRef<Size>({width: 0, height: 0});
  const view = useRef<PreviewView>(null);
  const hybridRef = useMemo(
    () =>
      callback((mounted: PreviewView) => {
        view.current = mounted;
      }),
    [],
  );

  useEffect(() => {
    function toMeteringPoint({x, y}: Point) {
      if (!view.current) {
        throw new Error('The preview is not on screen.');
      }
      const {width, height} = box.current;
      return view.current.createMeteringPoint(x * width, y * height);
    }

    return openSession([photos, preview, samples], {
      onStarted: controller =>
        events.onStarted({
          ...lensControls(controller),
          lockOn: async (point, scope) =>
            meterAndLock(controller, toMeteringPoint(point), scope),
          shoot: onExposed => capturePhoto(photos, onExposed),
        }),
      onStopped: events.onStopped,
    });
  }, [events, photos, preview, samples]);

  return (
    <View style={[styles.box, style]}>
      <NativePreviewView
        style={StyleSheet.absoluteFill}
        previewOutput={preview}
        hybridRef={hybridRef}
        resizeMode="contain"
        // Android's default surface allows no views on top of it.
        implementationMode="compatible"
        onLayout={event => {
          box.current = event.nativeEvent.layout;
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps belong to the screen, not to the native preview's own listener.
  box: {pointerEvents: 'box-only'},
});
