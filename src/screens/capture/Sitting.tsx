import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {CameraGate} from '../../components/camera/CameraGate';
import {LiveView} from '../../components/camera/LiveView';
import {SetupSteps} from '../../components/camera/SetupSteps';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {showSession} from '../../components/showSession';
import {indexOfSlot, placeAt} from '../../rules/places';
import {createShooter} from '../../services/capture/shooter';
import {finishCapture} from '../../services/sessions/sessions';
import type {Session} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {CaptureControls} from './CaptureControls';
import {CaptureMenu} from './CaptureMenu';
import {CapturePrompts} from './CapturePrompts';
import {CropOutline} from './CropOutline';
import {ShotStrip} from './ShotStrip';
import {SideIndicator} from './SideIndicator';
import {StatusPills} from './StatusPills';

interface Props {
  navigation: Navigation;
  session: Session;
  /** Set for the retake of one slot. */
  slotId?: string;
}

export function Sitting({navigation, session, slotId}: Props) {
  const sessionId = session.id;
  const [shooter] = useState(() => createShooter({sessionId, slotId}));
  useEffect(() => shooter.start(), [shooter]);

  const isSlotFilled = useStore(
    shooter.store,
    state => !!slotId && !!state.lastStored,
  );
  useEffect(() => {
    if (isSlotFilled) {
      navigation.popTo('Preview', {sessionId}, {merge: true});
    }
  }, [isSlotFilled, navigation, sessionId]);

  const index = slotId
    ? indexOfSlot(session.slots, slotId)
    : session.slots.length;
  const place = placeAt(session, index);

  const handleFinish = async () => {
    shooter.setPaused(true);
    await shooter.settled();
    await finishCapture(sessionId);
    showSession(navigation, sessionId);
  };

  return (
    <Screen
      title={slotId ? 'Retake' : session.name}
      actions={
        !slotId && (
          <>
            <CaptureMenu
              navigation={navigation}
              session={session}
              onImport={() => shooter.setPaused(true)}
            />
            <Button label="Finish" once onPress={handleFinish} />
          </>
        )
      }>
      <CameraGate
        camera={shooter.camera}
        importInto={slotId ? undefined : sessionId}>
        <SideIndicator place={place} mode={session.mode} />
        <View style={styles.stage}>
          <LiveView camera={shooter.camera}>
            {() => <CropOutline shooter={shooter} session={session} />}
          </LiveView>
          <StatusPills shooter={shooter} session={session} />
          <CapturePrompts
            shooter={shooter}
            session={session}
            place={place}
            isRetake={!!slotId}
          />
        </View>
        {session.slots.length === 0 ? (
          <SetupSteps current="Capture" />
        ) : (
          <ShotStrip session={session} targetIndex={index} />
        )}
        <CaptureControls
          shooter={shooter}
          session={session}
          isRetake={!!slotId}
        />
      </CameraGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1},
});
