import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {SlotPicture} from '../../components/pictures/SlotPicture';
import {Touchable} from '../../components/Touchable';
import type {Doubt} from '../../rules/doubts';
import {describePlace, placeAt} from '../../rules/places';
import {capitalized} from '../../rules/wording';
import {RADIUS, SPACE} from '../../theme/metrics';
import {themed} from '../../theme/useColors';
import type {Session, Slot} from '../../types/records';

const DOUBT_LABELS: Record<Doubt, string> = {
  empty: 'Empty slot',
  broken: 'Unreadable',
  slip: 'Possible slip',
  clipped: 'Clipped',
  fallback: 'Edge not found',
};

interface Props {
  session: Session;
  index: number;
  doubt: Doubt | null;
  selection: Set<string> | null;
  onPress(slot: Slot): void;
}

export function SlotTile({session, index, doubt, selection, onPress}: Props) {
  const styles = useStyles();
  const slot = session.slots.at(index);
  const place = placeAt(session, index);
  if (!slot) {
    return (
      <View style={[styles.tile, styles.lacking]}>
        <AppText variant="detail">No back</AppText>
      </View>
    );
  }

  const isSelected = !!selection?.has(slot.capture?.id ?? '');
  const name = capitalized(describePlace(place));
  return (
    <Touchable
      role={selection ? 'checkbox' : 'button'}
      aria-label={doubt ? `${name}: ${DOUBT_LABELS[doubt]}` : name}
      aria-checked={selection ? isSelected : undefined}
      style={styles.tile}
      onPress={() => onPress(slot)}>
      <SlotPicture
        session={session}
        index={index}
        style={[doubt && styles.doubtful, isSelected && styles.selected]}>
        {doubt && (
          <AppText variant="caption" color="warning" style={styles.flag}>
            {DOUBT_LABELS[doubt]}
          </AppText>
        )}
        {selection && slot.capture && (
          <View style={styles.check}>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color="link"
            />
          </View>
        )}
      </SlotPicture>
      {session.mode === 'frontBack' && (
        <AppText variant="detail" style={styles.side}>
          {capitalized(place.side)}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    tile: {flex: 1, gap: SPACE.xs, borderRadius: RADIUS.control},
    lacking: {alignItems: 'center', justifyContent: 'center'},
    doubtful: {borderWidth: 2, borderColor: colors.warning},
    selected: {borderWidth: 3, borderColor: colors.accent},
    flag: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      padding: SPACE.xs,
      textAlign: 'center',
      backgroundColor: colors.warningTint,
    },
    check: {
      position: 'absolute',
      top: SPACE.xs,
      right: SPACE.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    side: {textAlign: 'center'},
  }),
);
