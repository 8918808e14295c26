import fc from 'fast-check';
import {findSlips} from '../../src/rules/slips';

// One character a slot: `#` is the common back and `.` an empty slot.
const slipsIn = sitting =>
  findSlips([...sitting].map(look => (look === '.' ? null : look))).map(
    ({index, likely}) => `${likely} at ${index}`,
  );

const expectSilenceThroughout = sitting => {
  for (let shot = 0; shot <= sitting.length; shot++) {
    expect([sitting.slice(0, shot), slipsIn(sitting.slice(0, shot))]).toEqual([
      sitting.slice(0, shot),
      [],
    ]);
  }
};

test('a doubled front is noticed at once, and only once', () => {
  expect(slipsIn('a#b#cc')).toEqual(['extra at 5']);
  expect(slipsIn('a#b#cc#d#e#')).toEqual(['extra at 5']);
});

test('a missed back is noticed at the next back', () => {
  expect(slipsIn('a#b#cd')).toEqual([]);
  expect(slipsIn('a#b#cd#')).toEqual(['missed at 5']);
  expect(slipsIn('a#b#c.d#')).toEqual([]);
});

test('a missed first front shifts the whole sitting, and is found at its start', () => {
  expect(slipsIn('#b#c#d#')).toEqual(['missed at 0']);
  expect(slipsIn('.#b#c#d#')).toEqual([]);
});

test('a slip at the first card shows once the rhythm is known', () => {
  expect(slipsIn('aa#b#')).toEqual(['extra at 1']);
  expect(slipsIn('ab#c#d#e')).toEqual(['missed at 1']);
});

test('two slips that cancel out are both reported', () => {
  expect(slipsIn('a#b#cc#d#ef#g#')).toEqual(['extra at 5', 'missed at 10']);
});

test('a slip inside a run of copies is noticed', () => {
  expect(slipsIn('a#a#a#aa#')).toEqual(['extra at 7']);
});

test.each([
  ['a clean sitting', 'a#b#c#d#e#'],
  ['a run of copies', 'a#a#a#a#a#b#c#c#d#'],
  ['differing backs', 'aAbBcCdDeEfF'],
  ['differing backs, even with a slip', 'aAbBccCdeEfF'],
  ['differing backs with copies among them', 'aAaAaAbBcCaAdD'],
  ['a double-faced card', 'a#b#c#dDe#f#'],
  ['a double-faced card first', 'aAb#c#d#e#'],
  ['a box of two games', 'a#b#c#d%e%f%g#'],
  ['a card with no back', 'a#b#c.d#e#'],
])('%s raises no alarm at any shot', (_, sitting) =>
  expectSilenceThroughout(sitting),
);

test('no rightly paired sitting with one common back raises an alarm', () => {
  const card = fc
    .tuple(fc.constantFrom(...'abcdef'), fc.nat(5))
    .map(([front, roll]) => front + (roll ? '#' : front.toUpperCase()));
  fc.assert(
    fc.property(fc.array(card, {maxLength: 14}), cards =>
      expectSilenceThroughout(cards.join('')),
    ),
    {seed: 6, numRuns: 300},
  );
});
