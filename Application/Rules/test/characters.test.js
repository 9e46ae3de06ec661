import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import {countValidCharacters} from '../index.js';

const CASES = [
  ['Free 2h lot!!! 😊', 9],
  ['Free 24h lot!!! 😊', 10],
  ['免费停车，２小时。', 7],
  ['cafe\u0301', 4],
  ['\u1112\u1161\u11AB', 1],
  ['𠮷野家', 3],
  ['موقف ٣', 5],
  ['1\uFE0F\u20E3 2\u20E3 3\uFE0F #\uFE0F\u20E3 \u2139\uFE0F \u2139', 0],
  ['\u3164\u115F\u1160\uFFA0\u200B', 0],
  ['🇨🇳 🅿️ 🈚 👨‍👩‍👧', 0],
  ['½ ² Ⅳ _', 0],
  ['', 0],
  [undefined, 0],
];

for (const [text, count] of CASES) {
  test(`${JSON.stringify(text)} counts ${count}`, () => {
    assert.equal(countValidCharacters(text), count);
  });
}

test('padding with spaces, punctuation and emoji adds nothing', () => {
  const padding = fc.array(fc.constantFrom(' ', '\n', '!', '，', '😊', '7️⃣', 'ℹ️', '\u3164'));
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), padding, (text, pads) => {
      assert.equal(countValidCharacters(`${text} ${pads.join('')}`), countValidCharacters(text));
    }),
    {seed: 1},
  );
});
