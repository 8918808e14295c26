import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {planImage} from '../../rules/recipes';
import {RADIUS} from '../../theme/metrics';
import {themed} from '../../theme/useColors';
import type {Session} from '../../types/records';
import {Icon, type IconName} from '../Icon';
import {Thumbnail} from './Thumbnail';

interface Props {
  session: Session;
  index: number;
  emptyIcon?: IconName;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** A square that shows a slot as it will come out. */
export function SlotPicture({
  session,
  index,
  emptyIcon = 'camera-outline',
  style,
  children,
}: Props) {
  const styles = useStyles();
  const capture = session.slots[index]?.capture;
  const plan = planImage(session, index);
  return (
    <View style={[styles.frame, style]}>
      {plan && <Thumbnail plan={plan} />}
      {!capture && <Icon name={emptyIcon} />}
      {capture?.broken && <Icon name="image-broken-variant" color="danger" />}
      {children}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    frame: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.rule,
      borderRadius: RADIUS.control,
      backgroundColor: colors.page,
    },
  }),
);
