import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {files} from '../../native/files';
import {photosThatFit} from '../../rules/limits';
import {sidesPerCard} from '../../rules/places';
import {counted} from '../../rules/wording';
import type {Mode} from '../../types/records';

/** Says before a sitting whether the box of cards will fit. */
export function RoomLeft({mode}: {mode: Mode}) {
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useEffect(() => {
    files.freeBytes().then(setFreeBytes, () => {});
  }, []);

  if (freeBytes === null) {
    return null;
  }
  const cards = Math.floor(photosThatFit(freeBytes) / sidesPerCard(mode));
  return (
    <AppText variant="detail" style={styles.note}>
      Room on this device for about{' '}
      {counted(Number(cards.toPrecision(2)), 'card')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: {textAlign: 'center'},
});
