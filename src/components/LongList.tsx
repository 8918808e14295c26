import {useIsFocused} from '@react-navigation/native';
import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {Freeze} from 'react-freeze';
import {Platform} from 'react-native';

/** A list that mounts only the rows in view. */
export function LongList<Item>(props: FlashListProps<Item>) {
  // In a browser a covered screen has no size, so every row would seem to fit.
  const isSizeless = !useIsFocused() && Platform.OS === 'web';
  return (
    <Freeze freeze={isSizeless}>
      <FlashList {...props} />
    </Freeze>
  );
}
