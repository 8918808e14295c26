import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import type {Doubt} from '../../rules/doubts';
import {placeAt, sidesPerCard} from '../../rules/places';
import {SPACE} from '../../theme/metrics';
import type {Session, Slot} from '../../types/records';
import {SlotTile} from './SlotTile';

interface Props {
  session: Session;
  doubts: (Doubt | null)[];
  onlyDoubtful: boolean;
  selection: Set<string> | null;
  onPress(slot: Slot): void;
}

export function PhotoGrid({
  session,
  doubts,
  onlyDoubtful,
  selection,
  onPress,
}: Props) {
  const sides = sidesPerCard(session.mode);
  /** Each card as the indexes of its slots. */
  const cards = useMemo(() => {
    const all = Array.from(
      {length: Math.ceil(doubts.length / sides)},
      (_, card) => (sides === 2 ? [2 * card, 2 * card + 1] : [card]),
    );
    return onlyDoubtful
      ? all.filter(card => card.some(index => doubts[index]))
      : all;
  }, [doubts, sides, onlyDoubtful]);

  const renderCard = ({item}: {item: number[]}) => (
    <Card style={styles.card}>
      <AppText variant="label">
        Card {placeAt(session, item[0]).cardNumber}
      </AppText>
      <View style={styles.sides}>
        {item.map(index => (
          <SlotTile
            key={index % sides}
            session={session}
            index={index}
            doubt={doubts[index]}
            selection={selection}
            onPress={onPress}
          />
        ))}
      </View>
    </Card>
  );

  return (
    <FlashList
      // The other filter's list starts at its top.
      key={String(onlyDoubtful)}
      data={cards}
      numColumns={2 / sides}
      keyExtractor={([first]) => String(first)}
      renderItem={renderCard}
      contentContainerStyle={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: {paddingHorizontal: SPACE.l - SPACE.m / 2, paddingBottom: SPACE.m},
  card: {flexGrow: 1, gap: SPACE.s, margin: SPACE.m / 2, padding: SPACE.m},
  sides: {flexDirection: 'row', gap: SPACE.m},
});
