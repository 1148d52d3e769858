import type { Locator, Page } from '@playwright/test';

const KEYBOARD_HEIGHT = 300;

/** Types `text` into `field` in a viewport that is shorter by a phone keyboard's height. */
export async function emulateKeyboard(page: Page, field: Locator, text: string): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await field.fill(text);
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await field.hover();
}
