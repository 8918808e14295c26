import {
  colorField,
  nameField,
  outputSizeField,
  prefixField,
  startNumberField,
  suggestPrefix,
} from '../../src/rules/fields';

const problem = (field, typed) =>
  field.safeParse(typed).error?.issues[0].message;

test.each(['fff', '#FFF', ' #ffffff ', '# FFFFFF', '＃ｆｆｆ', '\u200e#fff\n'])(
  '%j is white',
  typed => {
    expect(colorField.parse(typed)).toBe('#ffffff');
  },
);

test.each(['', 'white', '#ff', '#ffffff80', '#ggg'])(
  '%j is no colour',
  typed => {
    expect(problem(colorField, typed)).toContain('3 or 6 hex digits');
  },
);

test.each([
  '1600',
  '1,600',
  '1600 px',
  '1600PX',
  '1.600',
  '1\u202f600',
  '1’600',
  '１６００',
  '١٦٠٠',
  '1600.0',
  '1600 × 1600 px',
])('%j is 1600 pixels', typed => {
  expect(outputSizeField.parse(typed)).toBe(1600);
});

test.each(['', '799', '3001', '16,00', '1600.5', '-1600', '1e3', '1600x1200'])(
  '%j is no output size',
  typed => {
    expect(problem(outputSizeField, typed)).toBe(
      'Enter a whole number from 800 to 3000.',
    );
  },
);

test('a start number may be written as on a box', () => {
  expect(
    ['0501', '#501', ' 501 '].map(typed => startNumberField.parse(typed)),
  ).toEqual([501, 501, 501]);
  expect(problem(startNumberField, '0')).toContain('from 1');
});

test('a name holds any script, and an emoji counts as one character', () => {
  expect(nameField.parse('  ポケモン  “Cafe\u0301”\n/ 1 ')).toBe(
    'ポケモン “Café” / 1',
  );
  expect(problem(nameField, '👨‍👩‍👧'.repeat(40))).toBeUndefined();
  expect(problem(nameField, 'a'.repeat(41))).toBe('Use at most 40 characters.');
  expect(problem(nameField, ' \u200b ')).toBe('Enter a name.');
});

test.each([
  ['my box', 'A space'],
  ['../x', '“.”'],
  ['cafe\u0301', '“é”'],
  ['box🇯🇵', '“🇯🇵”'],
  ['a'.repeat(21), 'at most 20'],
  ['', 'Enter a file name prefix'],
])('the prefix %j is refused by name', (typed, named) => {
  expect(problem(prefixField, typed)).toContain(named);
});

test.each([
  ['Binder 3', 'binder3'],
  ['Pokémon — Base Set (1999), holos', 'pokemonbaseset1999ho'],
  ['遊戯王', 'cards'],
  ['', ''],
])('the name %j suggests the prefix %j', (name, prefix) => {
  expect(suggestPrefix(name)).toBe(prefix);
});
