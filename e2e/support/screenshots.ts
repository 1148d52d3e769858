import { test } from './fixtures';
import { createI18n } from '../../src/i18n/create-i18n';

const PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  small: { ...SMALL_PHONE, language: 'de' },
  'large-text': { language: 'ca', fontScale: '2' },
};

/** Images outside the viewport load lazily, so they never complete. */
function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, left, width } = image.getBoundingClientRect();
    return image.complete || width === 0 || top > innerHeight || left > innerWidth;
  });
}

async function waitForImages(page) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForFunction(areVisibleImagesLoaded);
}

/**
 * Writes screenshots/<name>.<variant>.png for light, dark, a 320-point phone in German, and 200%
 * text in Catalan. `showState` gets the fixtures and `t`, which translates a message key into the
 * variant's language, and has to wait until the state is visible.
 */
export function captureState(name, showState) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    const { colorScheme = 'light', language = 'en', insets = PHONE_INSETS, fontScale } = variant;
    test.describe(() => {
      test.use({
        colorScheme,
        locale: language === 'en' ? 'en-GB' : language,
        ...(variant.viewport && { viewport: variant.viewport }),
      });
      test(`${name} ${variantName}`, async ({ page, server, openApp }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await showState({
          page,
          server,
          t: createI18n(language).t,
          openApp: (path, options) => openApp(path, { fontScale, ...options }),
        });
        await waitForImages(page);
        await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
      });
    });
  }
}
