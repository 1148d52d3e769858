import { Dimensions } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** The DOM does not show a Text's scaling props, so they are read from its React element. */
function getMaximumScale(element: HTMLElement): number {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (
    let parent = fiber?.return;
    parent && typeof parent.type !== 'string';
    parent = parent.return
  ) {
    const { allowFontScaling, maxFontSizeMultiplier } = parent.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales text as a phone's text size setting does, which browsers have no equivalent of. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  const scaledElements = new WeakSet<HTMLElement>();

  new MutationObserver(() => {
    for (const element of Array.from(document.querySelectorAll<HTMLElement>('[dir=auto]'))) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaximumScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
