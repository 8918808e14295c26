import {MenuButton} from '../../components/dialogs/MenuButton';
import {importMenuItem} from '../../components/importFlow';
import {firstOfClippedRun} from '../../rules/crops';
import type {Session} from '../../types/records';
import type {Navigation} from '../../types/routes';

interface Props {
  navigation: Navigation;
  session: Session;
  onImport(): void;
}

export function CaptureMenu({navigation, session, onImport}: Props) {
  const sessionId = session.id;
  const importing = importMenuItem(navigation, sessionId);
  return (
    <MenuButton
      items={[
        session.cropMethod === 'manual' && {
          icon: 'crop',
          title: 'Adjust Crop',
          onPress: () =>
            navigation.navigate('CropSetup', {
              sessionId,
              fromCaptureId: firstOfClippedRun(session)?.id,
            }),
        },
        {
          icon: 'tune',
          title: 'Calibrate',
          onPress: () => navigation.navigate('Calibration', {sessionId}),
        },
        {
          ...importing,
          onPress() {
            // The seller is about to pick the phone up.
            onImport();
            return importing.onPress();
          },
        },
      ]}
    />
  );
}
