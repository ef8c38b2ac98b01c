import { en } from './en';
import * as languages from './languages';

/** Each text under its dotted key. */
const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (translation) =>
  Object.fromEntries(
    flatten(translation).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

describe.each(Object.entries(languages))('%s', (code, translation) => {
  test('has no blank text', () => {
    expect(flatten(translation).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  if (code === 'en') return;
  test('has the keys and placeholders of English', () => {
    expect(placeholders(translation)).toEqual(placeholders(en));
  });
});
