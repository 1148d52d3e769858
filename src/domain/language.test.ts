import { resolveLanguage, resolveLocale } from './language';

test.each([
  ['the setting overrides the device', 'ca', ['de-DE'], 'ca'],
  ['system takes the first supported language', 'system', ['fr-FR', 'nl-BE', 'de-DE'], 'nl'],
  ['system falls back to English', 'system', ['ja-JP'], 'en'],
])('%s', (_, setting, deviceTags, expected) => {
  expect(resolveLanguage(setting, deviceTags)).toBe(expected);
});

test("the locale keeps the device's region for the same language", () => {
  expect(resolveLocale('de', ['en-US', 'de-CH'])).toBe('de-CH');
});
