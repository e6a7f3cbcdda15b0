import { APP_LANGUAGES } from '@clicker/core/languages';
import { describe, expect, test } from 'vitest';
import { i18n } from './i18n';

function stringsIn(tree, path = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : stringsIn(value, `${path}${key}.`),
  );
}

function stringsOf(language) {
  return stringsIn(i18n.getResourceBundle(language, 'translation')).filter(
    ([, text]) => text !== '',
  );
}

/** A language may need the count where English says "a". */
function placeholdersOf(language) {
  return Object.fromEntries(
    stringsOf(language).map(([key, text]) => [
      key,
      new Set(text.match(/\{\{(?!count\})[^}]+\}\}/g)),
    ]),
  );
}

describe.each(APP_LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test('has every string, and no other', () => {
    const keysOf = (of) =>
      stringsOf(of)
        .map(([key]) => key)
        .sort();

    expect(keysOf(language)).toEqual(keysOf('en'));
  });

  test('keeps every placeholder', () => {
    expect(placeholdersOf(language)).toEqual(placeholdersOf('en'));
  });

  test('has its own names for months', () => {
    expect(i18n.t('common.date', { at: 0, lng: language })).not.toMatch(/[a-z]/i);
  });
});
