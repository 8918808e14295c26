import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {describePlace, type Place} from '../../rules/places';
import {counted} from '../../rules/wording';
import type {Shooter} from '../../services/capture/shooter';
import {STORAGE_FULL} from '../../services/storage/space';
import {SPACE} from '../../theme/metrics';
import type {Session} from '../../types/records';
import {MistakeNotice} from './MistakeNotice';

const WARN_AT_PHOTOS_LEFT = 100;

interface Props {
  shooter: Shooter;
  session: Session;
  /** Where the next photo goes. */
  place: Place;
  isRetake: boolean;
}

/** What needs the seller's eye, laid over the foot of the live view. */
export function CapturePrompts({shooter, session, place, isRetake}: Props) {
  const {isFull, photosLeft, trouble, unshotCard} = useStore(shooter.store);
  const isReady = useStore(
    shooter.camera.store,
    ({phase}) => phase === 'ready',
  );
  const side = describePlace(place);

  return (
    <ScrollView style={styles.prompts} contentContainerStyle={styles.content}>
      {isFull ? (
        <Notice
          kind="danger"
          title={STORAGE_FULL}
          message="Capture has stopped. It goes on once you free some space."
        />
      ) : (
        <>
          {unshotCard && isReady && (
            <Button
              label={`Shoot this as ${side}`}
              large
              once
              onPress={shooter.pressShutter}
            />
          )}
          {trouble ? (
            <Notice
              kind="danger"
              title={`Not counted: ${side}`}
              message={`${trouble} Lay it down again.`}
            />
          ) : null}
          {!isRetake && <MistakeNotice session={session} />}
          {photosLeft <= WARN_AT_PHOTOS_LEFT && (
            <Notice
              message={`Storage is low: room for about ${counted(photosLeft, 'more photo')}.`}
            />
          )}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  prompts: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    bottom: SPACE.l,
    maxHeight: '80%',
  },
  content: {gap: SPACE.s},
});
