import { createTranslator, resolveLanguage } from '../../src/i18n';
import { en } from '../../src/locales/en';
import { ja } from '../../src/locales/ja';
import { ko } from '../../src/locales/ko';
import { zh } from '../../src/locales/zh';

/** Maps each key, without its plural suffix, to the placeholders of its text. */
function listPlaceholders(node, prefix = '') {
  if (typeof node === 'string') {
    const placeholders = new Set(node.match(/{{\w+}}/g));
    return { [prefix.replace(/_(one|other)$/, '')]: [...placeholders].sort() };
  }
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) =>
      listPlaceholders(child, `${prefix}.${key}`),
    ),
  );
}

test.each(Object.entries({ ja, ko, zh }))(
  '%s has the keys and placeholders of English',
  (_, locale) => {
    expect(listPlaceholders(locale)).toEqual(listPlaceholders(en));
  },
);

test('follows the first supported language of the phone', () => {
  expect(resolveLanguage('system', ['de-DE', 'zh-Hans-CN', 'en-US'])).toBe(
    'zh',
  );
});

test('falls back to English', () => {
  expect(resolveLanguage('system', ['de-DE'])).toBe('en');
});

test('the setting overrides the phone', () => {
  expect(resolveLanguage('ko', ['ja-JP'])).toBe('ko');
});

test('a language without a singular form stays in that language for a count of 1', () => {
  expect(createTranslator('ja').t('library.moveCount', { count: 1 })).toBe(
    '1手',
  );
});

test('names are interpolated literally', () => {
  const title = createTranslator('en').t('common.versus', {
    black: '<b>$t(common.save)',
    white: '{{black}}',
  });

  expect(title).toBe('<b>$t(common.save) vs {{black}}');
});
