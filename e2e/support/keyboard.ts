const KEYBOARD_HEIGHT = 300;

/** The preview has no keyboard, so the viewport shrinks by its height instead. */
export function showKeyboard(page) {
  const { width, height } = page.viewportSize();
  return page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
}

/** Types `text` into `field`, and scrolls the field into view above the keyboard. */
export async function emulateKeyboard(page, field, text) {
  await field.fill(text);
  await showKeyboard(page);
  await field.hover();
}
