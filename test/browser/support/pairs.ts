import {expect} from '@playwright/test';
import {readCard} from './readCard';

/** The files are cards 1 to `cardCount`, each side under its own name. */
export async function expectRightPairs(
  files: Iterable<[string, Uint8Array]>,
  cardCount: number,
) {
  const found = [];
  for (const [name, bytes] of files) {
    found.push({name, ...(await readCard(bytes))});
  }
  const expected = Array.from({length: cardCount}, (_, at) => {
    const card = at + 1;
    const stem = `box_${String(card).padStart(4, '0')}`;
    return [
      {name: `${stem}_F.jpg`, card, side: 'front'},
      {name: `${stem}_B.jpg`, card, side: 'back'},
    ];
  });
  expect(found).toEqual(expected.flat());
}
