import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {Pill} from '../../components/camera/Pill';
import type {IconName} from '../../components/Icon';
import {Row} from '../../components/Row';
import {capturesIn} from '../../rules/places';
import {capitalized, counted} from '../../rules/wording';
import type {Shooter} from '../../services/capture/shooter';
import {CAMERA} from '../../theme/colors';
import {SPACE} from '../../theme/metrics';
import type {Session} from '../../types/records';
import type {Hold, TriggerState} from '../../vision/trigger/createTrigger';

const STATE_ICONS: Record<TriggerState, IconName> = {
  waiting: 'eye-outline',
  motion: 'motion',
  stabilizing: 'timer-sand',
  captured: 'check-circle',
};

const HOLDS: Record<Hold, {icon: IconName; label: string}> = {
  noCard: {icon: 'card-off-outline', label: 'No card'},
  sameCard: {icon: 'content-copy', label: 'Same card'},
  hand: {icon: 'hand-back-right-outline', label: 'Hand in view'},
};

/** The trigger's own Captured lasts one sample, which is too short to read. */
const CAPTURED_SHOWS_MS = 1000;

export function StatusPills({
  shooter,
  session,
}: {
  shooter: Shooter;
  session: Session;
}) {
  const {state, hold, isPaused, lastStored} = useStore(shooter.store);
  const [faded, setFaded] = useState(lastStored);
  useEffect(() => {
    const timer = setTimeout(() => setFaded(lastStored), CAPTURED_SHOWS_MS);
    return () => clearTimeout(timer);
  }, [lastStored]);
  const shown =
    state === 'waiting' && lastStored !== faded ? 'captured' : state;

  return (
    <Row style={styles.pills}>
      <Row role="status" aria-live="off" style={styles.status}>
        {isPaused ? (
          <Pill icon="pause" label="Paused" />
        ) : (
          <Pill icon={STATE_ICONS[shown]} label={capitalized(shown)} />
        )}
        {hold && <Pill {...HOLDS[hold]} />}
      </Row>
      <Pill
        label={counted(capturesIn(session.slots).length, 'photo')}
        style={styles.counter}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: {
    position: 'absolute',
    top: SPACE.l,
    left: SPACE.l,
    right: SPACE.l,
    alignItems: 'flex-start',
  },
  status: {flex: 1},
  counter: {backgroundColor: CAMERA.fill},
});
