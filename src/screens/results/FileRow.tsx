import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {SlotPicture} from '../../components/pictures/SlotPicture';
import {Touchable} from '../../components/Touchable';
import {describePlace, indexOfPlace} from '../../rules/places';
import {capitalized} from '../../rules/wording';
import {RADIUS, SPACE} from '../../theme/metrics';
import type {OutputFile, Session} from '../../types/records';

interface Props {
  session: Session;
  file: OutputFile;
  isSaved: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function FileRow({session, file, isSaved, isSelected, onPress}: Props) {
  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        style={styles.row}
        onPress={onPress}>
        <SlotPicture
          session={session}
          index={indexOfPlace(session, file)}
          style={styles.picture}
        />
        <View style={styles.text}>
          <AppText variant="label">{file.fileName}</AppText>
          <AppText variant="detail">
            {capitalized(describePlace(file))}
            {isSaved && ' · Saved'}
          </AppText>
          {file.edgeStatus === 'fallback' && (
            <AppText variant="detail" color="warning">
              Fallback: edge not found
            </AppText>
          )}
        </View>
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'link' : 'detail'}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, marginHorizontal: SPACE.l, marginVertical: SPACE.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
  },
  picture: {width: 56},
  text: {flex: 1, gap: 2},
});
