import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ControlPanel} from '../../components/ControlPanel';
import {
  CornerHandle,
  HANDLE_REACH,
} from '../../components/pictures/CornerHandle';
import {FittedBox} from '../../components/pictures/FittedBox';
import {NudgeButtons} from '../../components/pictures/NudgeButtons';
import {PhotoPending} from '../../components/pictures/PhotoPending';
import {StoredImage} from '../../components/pictures/StoredImage';
import {useWholePhoto} from '../../components/pictures/useWholePhoto';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Stepper} from '../../components/Stepper';
import {withSession} from '../../components/withSession';
import {centreOf} from '../../rules/crops';
import {findCapture} from '../../rules/places';
import {saveCorners} from '../../services/sessions/framing';
import type {Point, Quad} from '../../types/geometry';
import type {ScreenProps} from '../../types/routes';
import {startingCorners, withPointMoved} from './cornerGeometry';
import {Magnifier} from './Magnifier';
import {QuadLines} from './QuadLines';

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

export const CornersScreen = withSession<ScreenProps<'Corners'>>(
  ({navigation, route, session}) => {
    const {captureId} = route.params;
    const capture = findCapture(session.slots, captureId)!;
    const {frame, hasFailed} = useWholePhoto(session, captureId);
    const [quad, setQuad] = useState(() => startingCorners(session, capture));
    const [active, setActive] = useState(0);

    const grab = (corner: number) => {
      setActive(corner);
      return (by: Point) =>
        setQuad(last => withPointMoved(quad, corner, by) ?? last);
    };

    const saveAndLeave = async (corners: Quad | null) => {
      await saveCorners(session.id, captureId, corners);
      navigation.goBack();
    };

    return (
      <Screen
        title="Corners"
        subtitle="Drag the rings"
        footer={
          <Row>
            {capture.corners && (
              <Button
                kind="secondary"
                label="Reset"
                fills
                once
                onPress={() => saveAndLeave(null)}
              />
            )}
            <Button
              label="Save"
              fills
              once
              disabled={!frame}
              onPress={() => saveAndLeave(quad)}
            />
          </Row>
        }>
        {frame ? (
          <FittedBox
            aspect={frame.width / frame.height}
            margin={HANDLE_REACH / 2}>
            {box => (
              <>
                <StoredImage
                  path={frame.path}
                  alt="The whole photo"
                  style={StyleSheet.absoluteFill}
                />
                <QuadLines quad={quad} box={box} />
                <Magnifier
                  path={frame.path}
                  box={box}
                  at={quad[active]}
                  over={centreOf(quad)}
                />
                {quad.map((at, corner) => (
                  <CornerHandle
                    key={corner}
                    at={at}
                    box={box}
                    isActive={corner === active}
                    onGrab={() => grab(corner)}
                  />
                ))}
              </>
            )}
          </FittedBox>
        ) : (
          <PhotoPending hasFailed={hasFailed} />
        )}
        <ControlPanel>
          <Stepper
            noun="corner"
            previous={(active + 3) % 4}
            next={(active + 1) % 4}
            onStep={setActive}>
            <AppText variant="label" aria-live="polite">
              {CORNER_NAMES[active]}
            </AppText>
          </Stepper>
          <NudgeButtons step={0.004} onNudge={by => grab(active)(by)} />
        </ControlPanel>
      </Screen>
    );
  },
);
