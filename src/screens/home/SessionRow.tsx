import {useNavigation} from '@react-navigation/native';
import {memo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {confirmLoss, showFailure} from '../../components/dialogs/ask';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {dayOf, MODE_LABELS} from '../../components/labels';
import {SlotPicture} from '../../components/pictures/SlotPicture';
import {Row} from '../../components/Row';
import {showSession} from '../../components/showSession';
import {Touchable} from '../../components/Touchable';
import {capturesIn} from '../../rules/places';
import {capitalized, counted} from '../../rules/wording';
import {deleteSession} from '../../services/sessions/sessions';
import type {Colors} from '../../theme/colors';
import {RADIUS, SPACE, TOUCH_TARGET} from '../../theme/metrics';
import {themed} from '../../theme/useColors';
import type {Session, SessionStatus} from '../../types/records';
import type {Navigation} from '../../types/routes';

const STATUS_COLORS: Record<SessionStatus, keyof Colors> = {
  capturing: 'warning',
  ready: 'link',
  processing: 'link',
  processed: 'success',
  failed: 'danger',
};

export const SessionRow = memo(({session}: {session: Session}) => {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a drag with a click, which must not open the session.
  const isSwiped = useRef(false);
  const {id, name, mode, slots, status, createdAt} = session;
  const photos = counted(capturesIn(slots).length, 'photo');

  const handleDelete = async () => {
    const isSure = await confirmLoss(
      `Delete “${name}”?`,
      `Its ${photos} and its processed files will be gone for good. Copies that you shared or saved stay.`,
    );
    swipeable.current?.close();
    if (isSure) {
      await deleteSession(id).catch(showFailure);
    }
  };

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableWillOpen={handleDelete}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon name="delete" color="onFill" />
        </View>
      )}>
      <Card style={styles.card}>
        <Touchable
          style={styles.row}
          onPress={() => isSwiped.current || showSession(navigation, id)}>
          <SlotPicture
            session={session}
            index={Math.max(
              0,
              slots.findIndex(slot => slot.capture),
            )}
            emptyIcon="cards"
            style={styles.picture}
          />
          <View style={styles.text}>
            <AppText variant="title" numberOfLines={2}>
              {name}
            </AppText>
            <Row style={styles.details}>
              <AppText variant="detail">{MODE_LABELS[mode]} ·</AppText>
              <AppText variant="detail">{photos}</AppText>
            </Row>
            <Row style={styles.details}>
              <AppText
                variant="detail"
                color={STATUS_COLORS[status]}
                style={styles.status}>
                {capitalized(status)}
              </AppText>
              <AppText variant="detail">·</AppText>
              <AppText variant="detail">{dayOf(createdAt)}</AppText>
            </Row>
          </View>
          <Icon name="chevron-right" />
        </Touchable>
        <View style={styles.delete}>
          <IconButton
            icon="delete-outline"
            label={`Delete ${name}`}
            color="detail"
            onPress={handleDelete}
          />
        </View>
      </Card>
    </Swipeable>
  );
});

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {
      justifyContent: 'center',
      padding: 0,
      marginHorizontal: SPACE.l,
      marginVertical: SPACE.m / 2,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: SPACE.l,
      paddingRight: SPACE.s,
      borderRadius: RADIUS.card,
    },
    picture: {width: 48, borderRadius: RADIUS.pill},
    text: {
      flex: 1,
      gap: 2,
      marginLeft: SPACE.m,
      marginRight: TOUCH_TARGET - SPACE.s,
    },
    details: {columnGap: SPACE.xs, rowGap: 0},
    status: {fontWeight: '600'},
    delete: {position: 'absolute', right: SPACE.xl + SPACE.xs},
    behind: {
      width: 80,
      alignItems: 'center',
      justifyContent: 'center',
      // Inset, so that no red shows around the card's corners.
      marginRight: SPACE.l + 2,
      marginVertical: SPACE.m / 2 + 2,
      borderRadius: RADIUS.card,
      backgroundColor: colors.dangerFill,
    },
  }),
);
