import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {spellLatin} from '../detection/latinLayouts.js';
import {
  displayPlate,
  normalisePlate,
  plateFormat,
  plateKey,
  startsPlate,
} from '../detection/plateGrammar.js';

test('plate numbers are told apart by format', () => {
  const formats = {
    京A12345: 'chinese',
    粤Z1234港: 'chinese',
    沪AF13500: 'newEnergy',
    浙B12345D: 'newEnergy',
    KS24TRX: 'latin',
    京A1234: null,
    京A123456: null,
    京912345: null,
    京A12I45: null,
    A京12345: null,
    AB1: null,
    '': null,
  };
  for (const [text, format] of Object.entries(formats)) {
    assert.equal(plateFormat(text), format, text);
  }
});

test('every beginning of a plate number starts a plate', () => {
  for (const text of ['京A1234学', '沪AF13500', 'KS24TRX']) {
    for (let end = 0; end <= text.length; end++) assert.ok(startsPlate(text.slice(0, end)));
  }
  assert.ok(!startsPlate('京京'));
});

test('typed text is normalised', () => {
  assert.equal(normalisePlate(' 京ａ·１２o4i '), '京A12041');
  assert.equal(normalisePlate('京O·12345'), '京O12345');
  assert.equal(normalisePlate('ko-24 trx'), 'KO24TRX');
  const isStable = typed => normalisePlate(normalisePlate(typed)) === normalisePlate(typed);
  fc.assert(fc.property(fc.string({unit: fc.constantFrom(...'京ａoI1 ·－z')}), isStable), {
    seed: 1,
  });
});

test('keys ignore case, separators and look-alikes', () => {
  assert.equal(plateKey('京n·6o duo'), plateKey('京N60DU0'));
  assert.equal(plateKey('ko-24 iRX'), 'K0241RX');
});

test('only Chinese plates are shown with a dot', () => {
  assert.equal(displayPlate('京A12345'), '京A·12345');
  assert.equal(displayPlate('KS24TRX'), 'KS24TRX');
});

test('a layout decides between O and 0, and I and 1', () => {
  for (const text of ['ZO105KI', '1B10239', 'COOLCAT', '1001001']) {
    assert.equal(spellLatin(plateKey(text)), text);
  }
  assert.equal(spellLatin('KB05512', ['KB05512']), 'KB05512');
  assert.equal(spellLatin('KB05512', ['KBO55I2', 'KBO5512']), 'KBO5512');
});
