import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import en from '../locales/en';
import zh from '../locales/zh';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Each key with the values that its text takes. Chinese has only the "other" plural. */
const shapeOf = texts =>
  Object.fromEntries(
    flatten(texts)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [
        key.replace(/_other$/, ''),
        [...new Set(text.match(/{{\w+/g))].sort(),
      ]),
  );

test('Chinese has every English text, with the same values', () => {
  expect(shapeOf(zh)).toEqual(shapeOf(en));
});

test('every key that the code names exists', () => {
  const known = Object.keys(shapeOf(en));
  const named = ['components', 'tools']
    .flatMap(folder =>
      readdirSync(join(__dirname, '..', folder), {recursive: true}).map(file =>
        join(__dirname, '..', folder, file),
      ),
    )
    .filter(file => file.endsWith('.js'))
    .flatMap(file =>
      [...readFileSync(file, 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)].map(match => match[1]),
    );
  expect(named.length).toBeGreaterThan(20);
  expect(
    named.filter(key => !known.some(other => other === key || other.startsWith(`${key}.`))),
  ).toEqual([]);
});

test('a count of one stays Chinese on an engine with no plural rules, as Hermes is', () => {
  delete Intl.PluralRules;
  require('../tools/translations');
  const {t} = require('i18next');
  expect(t('videos.plates.count', {count: 1, lng: 'zh'})).toContain('车牌');
  expect(t('videos.plates.count', {count: 1, lng: 'en'})).toBe('1 plate');
});
