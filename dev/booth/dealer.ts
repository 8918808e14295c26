import {createStore} from 'zustand/vanilla';
import {lay, type Move, nudge, rest} from './moves';
import {laidCard, type Scene} from './scene';
import type {Stage} from './stage';
import type {Face} from './types';

export interface DealerState {
  /** What lies in the booth. */
  face: Face | null;
  isFilmed: boolean;
  keepsDealing: boolean;
}

export type Dealer = ReturnType<typeof createDealer>;

const after = ({card, side}: Face): Face =>
  side === 'front' ? {card, side: 'back'} : {card: card + 1, side: 'front'};

/**
 * Deals fronts and backs in order. It cannot tell which screen is filming, or
 * what was shot, so two habits keep the pairs right:
 *
 * - When the camera opens or closes, dealing stops and the booth returns to the
 *   front of the first card whose back has not had its full rest.
 * - That front is straightened before it is flipped. If it was shot already the
 *   trigger sees the same card, and if not, it is shot now.
 */
export function createDealer(stage: Stage) {
  const store = createStore<DealerState>(() => ({
    face: null,
    isFilmed: false,
    keepsDealing: false,
  }));
  let lastFace: Face = {card: 1, side: 'front'};
  let cardToReturnTo: number | null = 1;
  let isUntouched = true;
  let isLooping = false;

  function announce({card}: Scene) {
    lastFace = card?.face ?? lastFace;
    store.setState({face: card?.face ?? null});
  }

  function* dealSide(scene: Scene, cut: AbortSignal): Move {
    if (isUntouched && scene.card) {
      isUntouched = false;
      yield* nudge(scene);
      yield* rest();
    }
    if (cut.aborted) {
      return;
    }
    const face = after(lastFace);
    yield* lay(scene, face);
    announce(scene);
    yield* rest();
    cardToReturnTo = cut.aborted ? face.card : after(face).card;
  }

  function* returnToFront(scene: Scene): Move {
    isUntouched = true;
    if (cardToReturnTo) {
      scene.card = laidCard({card: cardToReturnTo, side: 'front'});
      cardToReturnTo = null;
      announce(scene);
    }
    yield 'moved';
  }

  const nextSide = () => stage.play(dealSide);

  return {
    store,
    nextSide,
    async setKeepsDealing(keepsDealing: boolean) {
      store.setState({keepsDealing});
      if (!isLooping) {
        isLooping = true;
        while (store.getState().keepsDealing) {
          await nextSide();
        }
        isLooping = false;
      }
    },
    cameraChanged(isFilmed: boolean) {
      store.setState({isFilmed, keepsDealing: false});
      stage.cut();
      return stage.play(returnToFront);
    },
    /** A move out of turn. What it leaves stays when the camera changes. */
    perform: (move: (scene: Scene) => Move) =>
      stage.play(function* (scene) {
        yield* move(scene);
        cardToReturnTo = null;
        isUntouched = false;
        announce(scene);
      }),
  };
}
