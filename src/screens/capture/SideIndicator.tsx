import {useEffect} from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {AppText} from '../../components/AppText';
import type {Place} from '../../rules/places';
import {SPACE} from '../../theme/metrics';
import type {Mode} from '../../types/records';

const WIDEST_SCREEN = 480;
const LARGEST_TEXT = 56;
/** Of the font size: the mean width of these bold letters. */
const LETTER_WIDTH = 0.66;

/** The side to lay down next, as large as the screen's width allows. */
export function SideIndicator({place, mode}: {place: Place; mode: Mode}) {
  const {width} = useWindowDimensions();
  const textFor = (side: string) =>
    `Card ${place.cardNumber}${mode === 'frontBack' ? ` — ${side.toUpperCase()}` : ''}`;
  const text = textFor(place.side);
  // Both sides take the longer word's size, so the view below keeps still.
  const fitting =
    Math.min(width, WIDEST_SCREEN) / (textFor('front').length * LETTER_WIDTH);

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(`Next: ${text}`);
    }
  }, [text]);

  return (
    <AppText
      role="heading"
      variant="screenTitle"
      aria-live="polite"
      allowFontScaling={false}
      adjustsFontSizeToFit
      numberOfLines={1}
      color={place.side === 'back' ? 'success' : 'text'}
      style={[styles.text, {fontSize: Math.min(LARGEST_TEXT, fitting)}]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {textAlign: 'center', paddingVertical: SPACE.xs},
});
