import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import test from 'node:test';
import {REJECT_REASONS, SPOT_FIELDS} from '@kerbsight/rules';

const SOURCE = new URL('../src/', import.meta.url);
const read = file => readFileSync(new URL(file, SOURCE), 'utf8');

/** Each key, less its plural form, with the names of the values that its text takes. */
const entriesOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key.replace(/_(one|other)$/, ''), text.match(/(?<={{)\w+/g)?.sort()]]
      : entriesOf(text, `${prefix}${key}.`),
  );

const [en, zh] = ['en', 'zh'].map(
  code => new Map(entriesOf(JSON.parse(read(`locales/${code}.json`)))),
);

test('English and Chinese have the same keys and placeholders', () => {
  assert.deepEqual(zh, en);
});

test('every key that the code names, and every reason and field, has a text', () => {
  const named = readdirSync(SOURCE, {recursive: true})
    .filter(file => /\.jsx?$/.test(file))
    .flatMap(file => read(file).match(/(?<=\bt\(')[\w.]+/g) ?? []);
  const keys = [
    ...named,
    ...REJECT_REASONS.map(reason => `reasons.${reason}`),
    ...SPOT_FIELDS.map(field => `fields.${field}`),
  ];
  assert.ok(named.length > 50);
  assert.deepEqual(
    keys.filter(key => !en.has(key)),
    [],
  );
});
