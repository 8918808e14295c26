import {useState} from 'react';
import {MenuButton} from '../../components/dialogs/MenuButton';
import {mayRenumber} from '../../components/repair/renumbering';
import {importMenuItem} from '../../components/importFlow';
import {firstOfClippedRun} from '../../rules/crops';
import {inShootingOrder} from '../../rules/places';
import {swapAllSides} from '../../services/sessions/repairs';
import type {Session} from '../../types/records';
import type {Navigation} from '../../types/routes';
import {RotateDialog} from './RotateDialog';

interface Props {
  navigation: Navigation;
  session: Session;
  /** Starts choosing photos to rotate. */
  onSelect(): void;
}

export function PreviewMenu({navigation, session, onSelect}: Props) {
  const sessionId = session.id;
  const [isRotating, setRotating] = useState(false);
  const hasPhotos = session.slots.length > 0;

  const handleAdjustCrop = () => {
    const from =
      firstOfClippedRun(session) ?? inShootingOrder(session.slots)[0];
    navigation.navigate('CropSetup', {sessionId, fromCaptureId: from.id});
  };

  return (
    <>
      <MenuButton
        items={[
          {
            icon: 'rename-outline',
            title: 'Names and Numbers',
            onPress: () => navigation.navigate('SessionDetails', {sessionId}),
          },
          hasPhotos &&
            session.cropMethod === 'manual' && {
              icon: 'crop',
              title: 'Adjust Crop',
              onPress: handleAdjustCrop,
            },
          hasPhotos && {
            icon: 'rotate-right',
            title: 'Rotate',
            onPress: () => setRotating(true),
          },
          hasPhotos &&
            session.mode === 'frontBack' && {
              icon: 'swap-horizontal',
              title: 'Swap All Sides',
              onPress: async () =>
                (await mayRenumber(session, 0)) && swapAllSides(sessionId),
            },
          importMenuItem(navigation, sessionId),
        ]}
      />
      {isRotating && (
        <RotateDialog
          session={session}
          onSelect={onSelect}
          onClose={() => setRotating(false)}
        />
      )}
    </>
  );
}
