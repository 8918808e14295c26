import {FRESH_RECORDS} from '../../src/rules/defaults';
import {manifestCsv} from '../../src/rules/manifest';
import {
  findNameClash,
  nextFreeNumber,
  withNumbersRetired,
} from '../../src/rules/numbering';
import {planOutputs, splitByCards} from '../../src/rules/outputs';
import {sessionOf} from './sessions';

const namesOf = (count, fields?) =>
  planOutputs(sessionOf(count, fields)).map(file => file.fileName);
const inTwos = names =>
  names.flatMap((name, at) => (at % 2 ? [] : [[name, names[at + 1]]]));

const byEnding = (front, back) => names =>
  names
    .filter(name => front.test(name))
    .map(name => [
      name,
      names.find(other => other === name.replace(front, back)),
    ]);

/** How bulk listers pair a folder's files, which they get sorted by name. */
const LISTERS = {
  'a final 1 and 2': byEnding(/1\.jpg$/, '2.jpg'),
  'lot, number and side word': byEnding(
    /^(\w+-\d+)-front\.jpg$/,
    '$1-back.jpg',
  ),
  'two at a time': inTwos,
  'numbers in a row': names => {
    const parts = name => /^(.*_)(\d+)\.jpg$/.exec(name);
    return inTwos(names).filter(
      ([a, b]) =>
        parts(a)[1] === parts(b)[1] &&
        Number(parts(b)[2]) === Number(parts(a)[2]) + 1,
    );
  },
};

test.each([
  ['letters', ['box_0007_F.jpg', 'box_0007_B.jpg'], 'box_0007_F.jpg'],
  ['digits', ['box_0007_1.jpg', 'box_0007_2.jpg'], 'box_0007_1.jpg'],
  ['running', ['box_0013.jpg', 'box_0014.jpg'], 'box_0007.jpg'],
  ['words', ['box-0007-front.jpg', 'box-0007-back.jpg'], 'box-0007-front.jpg'],
])('card 7 named by %s', (naming, pair, frontOnly) => {
  expect(namesOf(14, {naming}).slice(12)).toEqual(pair);
  expect(namesOf(2, {naming, startNumber: 7})).toEqual(pair);
  expect(namesOf(7, {naming, mode: 'front'})[6]).toBe(frontOnly);
});

test.each([
  ['digits', 'a final 1 and 2'],
  ['digits', 'numbers in a row'],
  ['digits', 'two at a time'],
  ['running', 'numbers in a row'],
  ['running', 'two at a time'],
  ['words', 'lot, number and side word'],
])('%s names pair in a lister that goes by %s', (naming, lister) => {
  for (const startNumber of [1, 4995, 9995]) {
    const names = namesOf(24, {naming, startNumber});
    expect(LISTERS[lister](names.toSorted()).sort()).toEqual(
      inTwos(names).sort(),
    );
  }
});

test('a prefix goes on from its last number, in any case and after its session is deleted', () => {
  const session = sessionOf(5, {startNumber: 501, exportedSlots: 5});
  expect(nextFreeNumber({...FRESH_RECORDS, sessions: [session]}, 'BOX')).toBe(
    504,
  );
  expect(nextFreeNumber({...FRESH_RECORDS, sessions: [session]}, 'other')).toBe(
    1,
  );
  expect(
    nextFreeNumber(
      {sessions: [], retiredNumbers: withNumbersRetired([], session)},
      'box',
    ),
  ).toBe(504);
  expect(withNumbersRetired([], {...session, exportedSlots: 0})).toEqual([]);
});

test('a clash is reported exactly when two sessions share a file name', () => {
  const sessions = ['letters', 'running'].flatMap(naming =>
    ['front', 'frontBack'].flatMap(mode =>
      [1, 3, 4, 7].map(startNumber =>
        sessionOf(4, {naming, mode, startNumber}),
      ),
    ),
  );
  const names = session => planOutputs(session).map(file => file.fileName);
  for (const a of sessions) {
    for (const b of sessions) {
      expect(!!findNameClash(a, 4, [b])).toBe(
        names(a).some(name => names(b).includes(name)),
      );
    }
  }
});

test('a new session clashes with any numbers that it could grow into', () => {
  const later = sessionOf(2, {startNumber: 900});
  expect(findNameClash(sessionOf(0), 0, [later])).toBe(later);
});

test('batches never split a pair, even after a card with one side', () => {
  const session = sessionOf(10);
  session.slots[1].capture = null;
  const cards = splitByCards(planOutputs(session), 4).map(batch =>
    batch.map(file => file.cardNumber),
  );
  expect(cards).toEqual([
    [1, 2, 2],
    [3, 3, 4, 4],
    [5, 5],
  ]);
});

test('the manifest has one row a card, and marks itself as UTF-8 for Excel', () => {
  expect(manifestCsv('Pokémon, "rare"', planOutputs(sessionOf(3)))).toBe(
    '\ufeffsession,card,front,back\r\n' +
      '"Pokémon, ""rare""",1,box_0001_F.jpg,box_0001_B.jpg\r\n' +
      '"Pokémon, ""rare""",2,box_0002_F.jpg,',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'the session name %s stays text in a spreadsheet',
  name => {
    expect(
      manifestCsv(name, planOutputs(sessionOf(1, {prefix: '-x'}))),
    ).toContain(`"'${name}",1,"'-x_0001_F.jpg",`);
  },
);
