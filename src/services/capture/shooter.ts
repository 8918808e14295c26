import {createStore, type StoreApi} from 'zustand';
import {shallow} from 'zustand/shallow';
import {boothCrop, cardCentre} from '../../rules/crops';
import {DEFAULT_CAMERA} from '../../rules/defaults';
import type {Place} from '../../rules/places';
import {useRecords} from '../../store/recordsStore';
import {getSession} from '../../store/sessionRecords';
import {createTrigger, type Reading} from '../../vision/trigger/createTrigger';
import {createCameraDriver, type CameraDriver} from '../camera/cameraDriver';
import {deleteLastPhoto, storeShot, type ShotTarget} from '../sessions/photos';
import {stayAwake} from '../stayAwake';
import {temporaryPath} from '../storage/paths';
import {discard} from '../storage/safeFiles';
import {explainFailure, STORAGE_FULL} from '../storage/space';
import {sampleLastShot} from './lastShot';
import {playTone, readyTones, type Cue} from './tones';
import {watchMistakes} from './watchMistakes';
import {isStorageFull, watchSpace, type Space} from './watchSpace';

export interface ShooterState extends Omit<Reading, 'fire'>, Space {
  isPaused: boolean;
  /** Why the last shot was not counted. */
  trouble: string | null;
  /** The last tone, as a new object each time, for the outline to flash with. */
  cue: {tone: Cue} | null;
  lastStored: Place | null;
}

/** One visit to Capture: the camera, the trigger and the session, joined. */
export interface Shooter {
  store: StoreApi<ShooterState>;
  camera: CameraDriver;
  /** Returns the function that ends the visit. */
  start(): () => void;
  pressShutter(): Promise<void>;
  retakeLast(): Promise<void>;
  setPaused(isPaused: boolean): void;
  refocus(): Promise<void>;
  /** Resolves when no shot is on its way into the session. */
  settled(): Promise<void>;
}

export function createShooter(target: ShotTarget): Shooter {
  const {sessionId, slotId} = target;
  const opened = getSession(sessionId);
  const {motionThreshold, stableMs, smartChecks} =
    useRecords.getState().settings;
  const crop = boothCrop(opened);
  const trigger = createTrigger({
    crop,
    motionThreshold,
    stableMs,
    judge: smartChecks,
  });
  const store = createStore<ShooterState>(() => ({
    state: 'waiting',
    hold: null,
    unshotCard: false,
    isFull: false,
    photosLeft: Infinity,
    isPaused: false,
    trouble: null,
    cue: null,
    lastStored: null,
  }));
  let shots = Promise.resolve();
  let shotsUnderWay = 0;

  const camera = createCameraDriver({
    onRestart: () => trigger.restart(),
    onSample(sample, timeMs) {
      const {fire, ...reading} = trigger.see(sample, timeMs);
      const {state, hold, unshotCard} = store.getState();
      if (reading.hold === 'sameCard' && hold !== 'sameCard') {
        playTone('tick');
      }
      if (!shallow(reading, {state, hold, unshotCard})) {
        store.setState(reading);
      }
      if (fire) {
        queueShot('auto');
      }
    },
  });

  function cue(tone: Cue): void {
    playTone(tone);
    store.setState({cue: {tone}});
  }

  async function shoot(cause: 'auto' | 'manual'): Promise<void> {
    const path = temporaryPath();
    try {
      if (await isStorageFull()) {
        store.setState({isFull: true});
        throw new Error(`${STORAGE_FULL}.`);
      }
      const {hold} = store.getState();
      const seesCard = hold !== 'noCard' && hold !== 'hand';
      let hasMoved = false;
      await camera.takePhoto(path, {
        lockAt: seesCard ? cardCentre(getSession(sessionId)) : undefined,
        onExposing() {
          // The card may have left while the camera was locking on it.
          hasMoved = trigger.movedSinceShutter();
          trigger.shutterOpened();
        },
        onExposed: () => (hasMoved ||= trigger.movedSinceShutter()),
      });
      // A finger on the shutter shakes the phone, and the seller is watching.
      if (hasMoved && cause === 'auto') {
        throw new Error('The card moved during the shot.');
      }
      const place = await storeShot(target, path, cause);
      store.setState({trouble: null, lastStored: place});
      cue(place.side);
    } catch (error) {
      trigger.forgetShot();
      cue('trouble');
      store.setState({trouble: await explainFailure(error)});
      await discard(path);
    }
  }

  function queueShot(cause: 'auto' | 'manual'): Promise<void> {
    shotsUnderWay++;
    shots = shots.then(async () => {
      const isSlotFilled = slotId && store.getState().lastStored;
      if (!isSlotFilled) {
        await shoot(cause);
      }
      shotsUnderWay--;
    });
    return shots;
  }

  function start(): () => void {
    camera.apply(opened.calibration ?? DEFAULT_CAMERA);
    if (!slotId) {
      // Without it the card in the booth is offered needlessly, and no worse.
      sampleLastShot(opened).then(
        photo => photo && trigger.rememberShot(photo),
        () => {},
      );
    }
    const stops = [
      stayAwake(),
      readyTones(),
      watchMistakes(sessionId, cue),
      watchSpace(sessionId, space => {
        if (space.isFull && !store.getState().isFull) {
          cue('trouble');
        }
        store.setState(space);
      }),
      store.subscribe(({isPaused, isFull}) =>
        trigger.setPaused(isPaused || isFull),
      ),
    ];
    return () => stops.forEach(stop => stop());
  }

  return {
    store,
    camera,
    start,
    settled: () => shots,
    // A press that meets an automatic shot means that same photo.
    pressShutter: () => (shotsUnderWay > 0 ? shots : queueShot('manual')),
    setPaused: isPaused => store.setState({isPaused}),
    async retakeLast() {
      await shots;
      await deleteLastPhoto(sessionId);
      trigger.forgetShot();
    },
    refocus() {
      // Unless a card surely lies there, the next shot does the locking.
      const {unshotCard, hold} = store.getState();
      return unshotCard || hold === 'sameCard'
        ? camera.lockOn(cardCentre(getSession(sessionId)))
        : camera.unlock();
    },
  };
}
