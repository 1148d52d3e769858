import './polyfills';

import { createI18n, MESSAGES } from './create-i18n';

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${key}`, value]]
      : flattenMessages(value, `${prefix}.${key}`),
  );
}

/** The placeholders of each message. A singular may spell its count as a word. */
function getPlaceholders(language) {
  const messages = Object.entries(MESSAGES).flatMap(([area, texts]) =>
    flattenMessages(texts[language], area),
  );
  return Object.fromEntries(
    messages.map(([key, text]) => {
      const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
      return [key, new Set(names.filter((name) => name !== 'count' || !key.endsWith('_one')))];
    }),
  );
}

test.each(['de', 'es', 'nl', 'ca'])('%s has the keys and placeholders of English', (language) => {
  expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
});

test.each([
  ['en', 1, '1 flavor'],
  ['de', 7220, '7.220 Sorten'],
  ['ca', 0, '0 sabors'],
])('plurals and numbers in %s for %d', (language, count, expected) => {
  expect(createI18n(language).t('common.flavorCount', { count })).toBe(expected);
});

test.each(['<b>&', '$t(common.back)', '{{query}}'])("the user's text %s stays text", (query) => {
  expect(createI18n('en').t('catalog.addYourself', { query })).toContain(`“${query}”`);
});
