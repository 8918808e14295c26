import {useIsFocused} from '@react-navigation/native';
import {Screen} from '../../components/Screen';
import {withSession} from '../../components/withSession';
import type {ScreenProps} from '../../types/routes';
import {Sitting} from './Sitting';

/** Each return to Capture starts afresh, since the crop may have changed. */
export const CaptureScreen = withSession<ScreenProps<'Capture'>>(
  ({navigation, route, session}) =>
    useIsFocused() ? (
      <Sitting
        navigation={navigation}
        session={session}
        slotId={route.params.slotId}
      />
    ) : (
      <Screen title={session.name} />
    ),
);
