import {createPen} from './canvas';
import {drawScene, type Scene, VIEW} from './scene';

const STILL_FRAME_MS = 80;

export type Camera = ReturnType<typeof createCamera>;

/** Films a scene as a webcam would. */
export function createCamera() {
  const pen = createPen(VIEW.width, VIEW.height, {alpha: false});
  const tracks = new Set<MediaStreamTrack>();

  // A canvas sends a frame only when drawn on, so redraw one pixel of the mat.
  setInterval(() => tracks.size && pen.fillRect(0, 0, 1, 1), STILL_FRAME_MS);

  return {
    isOpen: () => tracks.size > 0,
    show: (scene: Scene) => drawScene(pen, scene),
    openStream(onStop: () => void): MediaStream {
      const stream = pen.canvas.captureStream();
      const [track] = stream.getVideoTracks();
      tracks.add(track);
      // Stopping a track fires no event.
      track.stop = () => {
        MediaStreamTrack.prototype.stop.call(track);
        if (tracks.delete(track)) {
          onStop();
        }
      };
      return stream;
    },
  };
}

export function photoInBase64(scene: Scene): string {
  const pen = createPen(VIEW.width, VIEW.height, {alpha: false});
  drawScene(pen, scene);
  return pen.canvas.toDataURL('image/jpeg', 0.92).split(',')[1];
}

/** `onChange` hears of each stream that is opened or stopped. */
export function standInForWebcam(
  camera: Camera,
  onChange: () => Promise<void>,
) {
  navigator.mediaDevices.getUserMedia = async () => {
    const stream = camera.openStream(onChange);
    await onChange();
    return stream;
  };

  const query = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async permission =>
    permission.name === 'camera'
      ? Object.assign(new EventTarget(), {
          name: permission.name,
          state: 'granted' as const,
          onchange: null,
        })
      : query(permission);
}
