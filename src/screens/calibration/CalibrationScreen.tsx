import {useState} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/Button';
import {CameraGate} from '../../components/camera/CameraGate';
import {LiveView} from '../../components/camera/LiveView';
import {SetupSteps} from '../../components/camera/SetupSteps';
import {useCamera} from '../../components/camera/useCamera';
import {ControlPanel} from '../../components/ControlPanel';
import {useTemporaryFile} from '../../components/pictures/useTemporaryFile';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {showSession} from '../../components/showSession';
import {DEFAULT_CAMERA} from '../../rules/defaults';
import {takeTestShot} from '../../services/capture/testShot';
import {
  cameraSettingsOf,
  saveCalibration,
} from '../../services/library/calibrations';
import {editSaved} from '../../services/library/savedLists';
import {useRecords} from '../../store/recordsStore';
import {findSession} from '../../store/sessionRecords';
import type {ScreenProps} from '../../types/routes';
import {CameraControls} from './CameraControls';
import {FocusGrid} from './FocusGrid';
import {TestShotDialog} from './TestShotDialog';

export function CalibrationScreen({
  navigation,
  route,
}: ScreenProps<'Calibration'>) {
  const {sessionId, calibrationId} = route.params;
  const session = sessionId ? findSession(sessionId) : undefined;
  const saved = useRecords(records =>
    records.calibrations.find(({id}) => id === calibrationId),
  );
  const [settings, setSettings] = useState(() =>
    cameraSettingsOf(saved ?? session?.calibration ?? DEFAULT_CAMERA),
  );
  const camera = useCamera(settings);
  const {phase, abilities} = useStore(camera.store);
  const [testShot, setTestShot] = useState<string>();
  useTemporaryFile(testShot);

  const handleSave = async () => {
    await (calibrationId
      ? editSaved('calibrations', calibrationId, settings)
      : saveCalibration(settings, sessionId));
    if (!session) {
      navigation.goBack();
    } else if (session.cropMethod === 'manual') {
      navigation.navigate('CropSetup', {sessionId: session.id});
    } else {
      showSession(navigation, session.id);
    }
  };

  return (
    <Screen
      title="Calibration"
      footer={
        abilities && (
          <Row>
            <Button
              kind="secondary"
              label="Test Shot"
              fills
              disabled={phase !== 'ready'}
              onPress={async () => setTestShot(await takeTestShot(camera))}
            />
            <Button label="Save" fills once onPress={handleSave} />
          </Row>
        )
      }>
      <CameraGate camera={camera} importInto={sessionId}>
        {session && <SetupSteps current="Calibrate" />}
        <LiveView camera={camera}>
          {size => <FocusGrid camera={camera} size={size} />}
        </LiveView>
        {abilities && (
          <ControlPanel>
            <CameraControls
              abilities={abilities}
              settings={settings}
              onChange={change => setSettings(old => ({...old, ...change}))}
            />
          </ControlPanel>
        )}
      </CameraGate>
      {testShot && (
        <TestShotDialog
          path={testShot}
          onClose={() => setTestShot(undefined)}
        />
      )}
    </Screen>
  );
}
