import {MenuButton} from '../../components/dialogs/MenuButton';
import {importMenuItem} from '../../components/importFlow';
import {firstOfClippedRun} from '../../rules/crops';
import type {Session} from '../../types/records';
import type {Navigation} from '../../types/routes';

export function CaptureMenu({
  navigation,
  session,
}: {
  navigation: Navigation;
  session: Session;
}) {
  const sessionId = session.id;
  return (
    <MenuButton
      items={[
        session.cropMethod === 'manual' && {
          icon: 'crop',
          title: 'Adjust Crop',
          subtitle: 'After the phone or the booth has moved',
          onPress: () =>
            navigation.navigate('CropSetup', {
              sessionId,
              fromCaptureId: firstOfClippedRun(session)?.id,
            }),
        },
        {
          icon: 'tune',
          title: 'Calibrate',
          subtitle: 'Zoom, focus, exposure and light',
          onPress: () => navigation.navigate('Calibration', {sessionId}),
        },
        importMenuItem(navigation, sessionId),
      ]}
    />
  );
}
