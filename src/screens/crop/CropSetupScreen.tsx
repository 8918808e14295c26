import {useState} from 'react';
import {Button} from '../../components/Button';
import {SetupSteps} from '../../components/camera/SetupSteps';
import {ControlPanel} from '../../components/ControlPanel';
import {IconButton} from '../../components/IconButton';
import {PhotoPending} from '../../components/pictures/PhotoPending';
import {useTemporaryFile} from '../../components/pictures/useTemporaryFile';
import {useWholePhoto} from '../../components/pictures/useWholePhoto';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {showSession} from '../../components/showSession';
import {withSession} from '../../components/withSession';
import {SHAPE_RATIOS} from '../../rules/cardShapes';
import type {Frame} from '../../services/capture/testShot';
import {saveCrop} from '../../services/sessions/framing';
import {useRecords} from '../../store/recordsStore';
import type {CropRegion} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {CropControls} from './CropControls';
import {CropEditor} from './CropEditor';
import {reused, startingCrop} from './cropGeometry';
import {StartingPhoto} from './StartingPhoto';
import {TestFrameCamera} from './TestFrameCamera';

export const CropSetupScreen = withSession<ScreenProps<'CropSetup'>>(
  ({navigation, route, session}) => {
    const {fromCaptureId} = route.params;
    const lastCrop = useRecords(records => records.lastCrop);
    const stored = useWholePhoto(session, fromCaptureId);
    const [testFrame, setTestFrame] = useState<Frame>();
    useTemporaryFile(testFrame?.path);
    const [edited, setEdited] = useState<CropRegion>();

    const frame = stored.frame ?? testFrame;
    const ratio = SHAPE_RATIOS[session.shape];
    const crop =
      frame && (edited ?? startingCrop(frame.outline, lastCrop, ratio, frame));

    const handleSave = async (region: CropRegion) => {
      await saveCrop(session.id, region, fromCaptureId);
      if (session.status === 'capturing') {
        showSession(navigation, session.id);
      } else {
        navigation.goBack();
      }
    };

    return (
      <Screen
        title={fromCaptureId ? 'Adjust Crop' : 'Crop Setup'}
        actions={
          testFrame && (
            <IconButton
              icon="camera-retake-outline"
              label="New test frame"
              onPress={() => setTestFrame(undefined)}
            />
          )
        }
        footer={
          crop && (
            <Row>
              {lastCrop && (
                <Button
                  kind="secondary"
                  label="Use Last Crop"
                  fills
                  onPress={() => setEdited(reused(lastCrop, ratio, frame))}
                />
              )}
              <Button
                label="Save"
                fills
                once
                onPress={() => handleSave(crop)}
              />
            </Row>
          )
        }>
        {fromCaptureId ? (
          <StartingPhoto
            session={session}
            captureId={fromCaptureId}
            onChoose={id => navigation.setParams({fromCaptureId: id})}
          />
        ) : (
          <SetupSteps current="Crop" />
        )}
        {crop ? (
          <>
            <CropEditor frame={frame} crop={crop} onChange={setEdited} />
            <ControlPanel>
              <CropControls
                crop={crop}
                ratio={ratio}
                photo={frame}
                onChange={setEdited}
              />
            </ControlPanel>
          </>
        ) : fromCaptureId ? (
          <PhotoPending hasFailed={stored.hasFailed} />
        ) : (
          <TestFrameCamera session={session} onFrame={setTestFrame} />
        )}
      </Screen>
    );
  },
);
