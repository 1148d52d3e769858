const PLAIN_TEXT = /^[a-z0-9]+( [a-z0-9]+)*$/;
const IGNORED_CHARACTERS = /[\u0300-\u036f'’‘`´ʼ·.]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~¡¿®™–—“”„«»]+/g;

/**
 * Reduces text to lower-case words separated by single spaces, without accents, apostrophes,
 * periods or the Catalan middle dot, and with ß as ss.
 */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (PLAIN_TEXT.test(lowerCase)) return lowerCase;
  return lowerCase
    .replace(IGNORED_CHARACTERS, '')
    .replace(SEPARATORS, ' ')
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .replaceAll('ß', 'ss')
    .trim();
}

/** The folded text and, if it has umlauts, also its ae/oe/ue spelling. */
export function getFoldedSpellings(text: string): string[] {
  if (!/[äöü]/i.test(text)) return [foldText(text)];
  return [foldText(text), foldText(text.replace(/[äöü]/gi, '$&e'))];
}

export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** The first letters of the first two words, in upper case. */
export function getInitials(name: string): string {
  const words = name.replace(IGNORED_CHARACTERS, '').split(SEPARATORS).filter(Boolean).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase() ?? '').join('');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
