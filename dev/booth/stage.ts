import type {Camera} from './camera';
import {type Move, STEP_MS} from './moves';
import type {Scene} from './scene';

export type Stage = ReturnType<typeof createStage>;

/** Plays moves in front of the camera, one after another. */
export function createStage(camera: Camera, ready: Promise<void>) {
  const scene: Scene = {card: null, fingertip: null, drift: {x: 0, y: 0}};
  let queue = ready;
  let take = new AbortController();

  async function run(move: Move, cut: AbortSignal) {
    for (const step of move) {
      if (camera.isOpen() && !cut.aborted) {
        if (step === 'moved') {
          camera.show(scene);
        }
        await new Promise(resolve => setTimeout(resolve, STEP_MS));
      }
    }
    camera.show(scene);
  }

  return {
    /** A move that nobody films takes no time. */
    play(script: (scene: Scene, cut: AbortSignal) => Move): Promise<void> {
      const {signal} = take;
      const played = queue.then(() => run(script(scene, signal), signal));
      // The caller hears of a failure; later moves go on.
      queue = played.catch(() => {});
      return played;
    },
    /** Ends at once the moves asked for so far. */
    cut() {
      take.abort();
      take = new AbortController();
    },
  };
}
