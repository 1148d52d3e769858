import { expect, test } from './support/fixtures';
import { openScreen, SCREEN_PATHS } from './support/screens';

/** Runs in the page. Describes each control that a screen reader or a thumb would struggle with. */
function findControlProblems() {
  const MIN_TARGET_SIZE = 44;
  const STATE_ATTRIBUTES = {
    checkbox: 'aria-checked',
    radio: 'aria-checked',
    switch: 'aria-checked',
    tab: 'aria-selected',
  };
  const splitWords = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  const isHidden = (element) => element.closest('[aria-hidden=true]') !== null;

  function listVisibleWords(control) {
    const leaves = [...control.querySelectorAll('[dir=auto]')].filter((leaf) => !isHidden(leaf));
    return leaves.flatMap((leaf) => splitWords(leaf.textContent));
  }

  const controls = [...document.querySelectorAll('[tabindex="0"], button, input, textarea')];
  return controls
    .filter((control) => !isHidden(control) && control.checkVisibility())
    .flatMap((control) => {
      const label = control.getAttribute('aria-label') ?? '';
      const role = control.getAttribute('role');
      const missingWords = listVisibleWords(control).filter(
        (word) => !splitWords(label).includes(word),
      );
      const stateAttribute = STATE_ATTRIBUTES[role];
      return [
        label === '' && 'no label',
        role === null && !control.matches('button, input, textarea') && 'no role',
        stateAttribute && !control.hasAttribute(stateAttribute) && 'no state',
        missingWords.length > 0 && `label lacks "${missingWords.join(' ')}"`,
        Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE && 'too small',
      ]
        .filter(Boolean)
        .map((problem) => `${label || control.textContent}: ${problem}`);
    });
}

test('every control has a role, a state, a label with its text, and room for a thumb', async ({
  page,
  openApp,
}) => {
  test.setTimeout(300_000);
  await openApp('/', { demo: 'collection', cloud: 'icloud' });
  await expect(page.getByRole('searchbox')).toBeVisible();
  for (const path of SCREEN_PATHS) {
    await openScreen(page, path);
    expect.soft(await page.evaluate(findControlProblems), path).toEqual([]);
  }
});
