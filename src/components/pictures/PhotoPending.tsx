import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../EmptyState';
import {Spinner} from '../Spinner';

/** Stands in for a whole photo that is still loading, or cannot be read. */
export function PhotoPending({hasFailed}: {hasFailed?: boolean}) {
  return hasFailed ? (
    <EmptyState
      icon="image-broken-variant"
      title="This photo can’t be read"
      message="Retake it from Preview."
    />
  ) : (
    <View style={styles.room}>
      <Spinner label="Loading the photo" />
    </View>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1},
});
