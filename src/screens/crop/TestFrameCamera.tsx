import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/Button';
import {CameraGate} from '../../components/camera/CameraGate';
import {LiveView} from '../../components/camera/LiveView';
import {useCamera} from '../../components/camera/useCamera';
import {ControlPanel} from '../../components/ControlPanel';
import {Notice} from '../../components/Notice';
import {DEFAULT_CAMERA} from '../../rules/defaults';
import {takeTestFrame, type Frame} from '../../services/capture/testShot';
import {explainFailure} from '../../services/storage/space';
import type {Session} from '../../types/records';

/** Takes one test frame, as soon as the camera has settled. */
export function TestFrameCamera({
  session,
  onFrame,
}: {
  session: Session;
  onFrame(frame: Frame): void;
}) {
  const camera = useCamera(session.calibration ?? DEFAULT_CAMERA);
  const isReady = useStore(camera.store, ({phase}) => phase === 'ready');
  const [failure, setFailure] = useState<string>();

  const shoot = () =>
    takeTestFrame(camera, session.shape).then(onFrame, async error =>
      setFailure(await explainFailure(error)),
    );
  const handleReady = useEffectEvent(shoot);
  useEffect(() => {
    if (isReady) {
      handleReady();
    }
  }, [isReady]);

  return (
    <CameraGate camera={camera} importInto={session.id}>
      <LiveView camera={camera} />
      <ControlPanel>
        {failure ? (
          <Notice kind="danger" title="No test frame" message={failure}>
            <Button label="Try Again" onPress={shoot} />
          </Notice>
        ) : (
          <Notice
            kind="info"
            message="Taking a test frame. Leave a card in the booth."
          />
        )}
      </ControlPanel>
    </CameraGate>
  );
}
