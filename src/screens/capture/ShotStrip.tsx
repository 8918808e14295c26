import {clamp} from 'es-toolkit/math';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SlotPicture} from '../../components/pictures/SlotPicture';
import {
  describePlace,
  frontIndexOf,
  placeAt,
  sidesPerCard,
} from '../../rules/places';
import {CAMERA} from '../../theme/colors';
import {PINNED_TEXT_SCALE, SPACE} from '../../theme/metrics';
import type {Session} from '../../types/records';

const SHOWN = 4;

/** The last pair and the one being shot, or a retaken slot and its neighbours. */
function indexesAround({slots, mode}: Session, target: number): number[] {
  const isRetake = target < slots.length;
  const end = isRetake
    ? Math.min(target + 2, slots.length)
    : frontIndexOf(mode, target) + sidesPerCard(mode);
  const start = Math.max(0, isRetake ? target - 1 : end - SHOWN);
  return Array.from({length: end - start}, (_, offset) => start + offset);
}

export function ShotStrip({
  session,
  targetIndex,
}: {
  session: Session;
  targetIndex: number;
}) {
  const width = clamp(useWindowDimensions().height * 0.09, 40, 80);
  return (
    <View style={styles.strip}>
      {indexesAround(session, targetIndex).map(index => {
        const place = placeAt(session, index);
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={describePlace(place)}
            style={[styles.shot, place.side === 'front' && styles.firstOfCard]}>
            <SlotPicture
              session={session}
              index={index}
              style={[{width}, index === targetIndex && styles.target]}
            />
            <AppText
              variant="caption"
              color="detail"
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {place.cardNumber} {session.mode === 'frontBack' && place.side}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.s,
    paddingRight: SPACE.m,
    paddingBottom: SPACE.xs,
    backgroundColor: CAMERA.surface,
  },
  shot: {alignItems: 'center', gap: 2},
  firstOfCard: {marginLeft: SPACE.m},
  target: {borderWidth: 2, borderColor: CAMERA.accent},
});
