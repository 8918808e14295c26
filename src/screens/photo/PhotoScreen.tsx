import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo} from 'react';
import {AppText} from '../../components/AppText';
import {ControlPanel} from '../../components/ControlPanel';
import {Screen} from '../../components/Screen';
import {Stepper} from '../../components/Stepper';
import {withSession} from '../../components/withSession';
import {findDoubts} from '../../rules/doubts';
import {fileNameAt} from '../../rules/fileNames';
import {describePlace, indexOfSlot, placeAt} from '../../rules/places';
import {capitalized} from '../../rules/wording';
import type {ScreenProps} from '../../types/routes';
import {DoubtNotice} from './DoubtNotice';
import {FullPicture} from './FullPicture';
import {PhotoActions} from './PhotoActions';
import {PhotoTools} from './PhotoTools';

/** One slot of Preview in full, with every repair that applies to it. */
export const PhotoScreen = withSession<ScreenProps<'Photo'>>(
  ({navigation, route, session}) => {
    const {slotId, needsLook} = route.params;
    const {slots} = session;
    const doubts = useMemo(() => findDoubts(session), [session]);
    const index = indexOfSlot(slots, slotId);

    const isStranded = useIsFocused() && index < 0;
    useEffect(() => {
      if (isStranded) {
        navigation.goBack();
      }
    }, [isStranded, navigation]);
    if (index < 0) {
      return null;
    }

    const isListed = (at: number) => !needsLook || doubts[at];
    const slot = {navigation, session, index};
    return (
      <Screen
        title={capitalized(describePlace(placeAt(session, index)))}
        subtitle={fileNameAt(session, index, slots.length)}
        footer={<PhotoActions {...slot} />}>
        <FullPicture session={session} index={index} />
        <ControlPanel>
          <DoubtNotice session={session} index={index} doubt={doubts[index]} />
          <Stepper
            noun="photo"
            previous={slots.findLast((_, at) => at < index && isListed(at))}
            next={slots.find((_, at) => at > index && isListed(at))}
            onStep={({id}) => navigation.setParams({slotId: id})}>
            <AppText variant="detail">
              {index + 1} of {slots.length}
            </AppText>
          </Stepper>
          <PhotoTools {...slot} />
        </ControlPanel>
      </Screen>
    );
  },
);
