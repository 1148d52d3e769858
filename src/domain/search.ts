import { getTagLabel, type Flavor, type TagsById } from './flavor';
import type { Language } from './language';
import { foldText, getFoldedSpellings } from './text';
import { startsWithOneTypo } from './typo';

export const MAX_QUERY_LENGTH = 80;
const MIN_TYPO_WORD_LENGTH = 5;
const MIN_INFIX_LENGTH = 3;
const BARCODE_FRAGMENT = /^\d{6,}$/;

/** Returns the `candidates` that match, best first and otherwise in their given order. */
export type FlavorSearch = (query: string, candidates: readonly Flavor[]) => readonly Flavor[];

/** Folded words, each preceded by a space, so that a substring test can match a word's start. */
interface SearchEntry {
  nameWords: string;
  allWords: string;
}

/** One query word, as the substrings of a `SearchEntry` that match it. */
interface Term {
  prefixes: string[];
  substrings: string[];
}

/** The words of `text` in each spelling, and also joined, so that `redbull` finds Red Bull. */
function indexText(text: string): string {
  let words = '';
  for (const spelling of getFoldedSpellings(text)) {
    words += ` ${spelling}`;
    if (spelling.includes(' ')) words += ` ${spelling.replaceAll(' ', '')}`;
  }
  return words;
}

function createTerm(spellings: string[]): Term {
  const prefixes = spellings.map((spelling) => ` ${spelling}`);
  // A substring match finds German compounds (`beere` in Erdbeere) but is noise for short words.
  const isShort = spellings.some((spelling) => spelling.length < MIN_INFIX_LENGTH);
  return { prefixes, substrings: isShort ? prefixes : spellings };
}

function includesAny(words: string, substrings: string[]): boolean {
  for (let index = 0; index < substrings.length; index++) {
    if (words.includes(substrings[index]!)) return true;
  }
  return false;
}

/** The spellings of each query word: two if it has an umlaut. */
function parseQuery(query: string): string[][] {
  const [folded = [], transliterated] = getFoldedSpellings(query.slice(0, MAX_QUERY_LENGTH)).map(
    (spelling) => spelling.split(' ').filter(Boolean),
  );
  return folded.map((word, index) => [...new Set([word, transliterated?.[index] ?? word])]);
}

/** Matches a short list of names, such as brands, with the folding of the flavor search. */
export function searchNames<Item>(query: string, items: Item[], getName: (item: Item) => string) {
  const terms = parseQuery(query).map(createTerm);
  return items.filter((item) => {
    const words = indexText(getName(item));
    return terms.every((term) => includesAny(words, term.substrings));
  });
}

export interface SearchContext {
  tagsById: TagsById;
  language: Language;
  /** The user's own barcode assignments, by code. */
  localBarcodes: ReadonlyMap<string, { flavorId: string | null }>;
}

/** Creates a search that indexes each flavor when it first meets it. */
export function createFlavorSearch({
  tagsById,
  language,
  localBarcodes,
}: SearchContext): FlavorSearch {
  const entries = new Map<Flavor, SearchEntry>();
  const wordsByText = new Map<string, string>();
  const vocabulary = new Set<string>();

  function getWords(text: string): string {
    let words = wordsByText.get(text);
    if (words === undefined) {
      words = indexText(text);
      wordsByText.set(text, words);
      for (const word of foldText(text).split(' ')) {
        if (word.length >= MIN_TYPO_WORD_LENGTH - 1) vocabulary.add(word);
      }
    }
    return words;
  }

  function addEntry(flavor: Flavor): SearchEntry {
    const nameWords = getWords(flavor.name);
    const tagWords = flavor.tags.map((tagId) => getWords(getTagLabel(tagsById, tagId, language)));
    const allWords = [nameWords, getWords(flavor.brandName), ...tagWords].join('');
    const entry = { nameWords, allWords };
    entries.set(flavor, entry);
    return entry;
  }

  function findMatches(terms: Term[], candidates: readonly Flavor[]): readonly Flavor[] {
    return terms.reduce(
      (matches, term) =>
        matches.filter((flavor) =>
          includesAny((entries.get(flavor) ?? addEntry(flavor)).allWords, term.substrings),
        ),
      candidates,
    );
  }

  /** Adds the indexed words that are one typo away, if the word itself matches nothing. */
  function createTolerantTerm(spellings: string[]): Term {
    const [word = ''] = spellings;
    if (word.length < MIN_TYPO_WORD_LENGTH) return createTerm(spellings);
    const corrections = [...vocabulary].filter((known) => startsWithOneTypo(known, word));
    const isKnown = corrections.some((known) => known.startsWith(word));
    return createTerm(isKnown ? spellings : [...spellings, ...corrections]);
  }

  function findByBarcode(digits: string, candidates: readonly Flavor[]): Flavor[] {
    const assignments = [...localBarcodes].filter(([code]) => code.includes(digits));
    const assignedIds = assignments.map(([, assignment]) => assignment.flavorId);
    const isMatch = (code: string) => code.includes(digits) && !localBarcodes.has(code);
    return candidates.filter(
      (flavor) => flavor.barcodes.some(isMatch) || assignedIds.includes(flavor.id),
    );
  }

  function rankMatches(matches: readonly Flavor[], terms: Term[], foldedQuery: string): Flavor[] {
    const nameStart: Flavor[] = [];
    const allInName: Flavor[] = [];
    const someInName: Flavor[] = [];
    const inBrandOrTags: Flavor[] = [];
    const insideWord: Flavor[] = [];
    matches.forEach((flavor) => {
      const { nameWords, allWords } = entries.get(flavor)!;
      let nameCount = 0;
      let prefixCount = 0;
      for (let index = 0; index < terms.length; index++) {
        const { prefixes } = terms[index]!;
        if (includesAny(nameWords, prefixes)) nameCount++;
        else if (includesAny(allWords, prefixes)) prefixCount++;
      }
      if (nameCount + prefixCount < terms.length) insideWord.push(flavor);
      else if (nameCount === 0) inBrandOrTags.push(flavor);
      else if (nameCount < terms.length) someInName.push(flavor);
      else if (flavor.foldedName.startsWith(foldedQuery)) nameStart.push(flavor);
      else allInName.push(flavor);
    });
    return nameStart.concat(allInName, someInName, inBrandOrTags, insideWord);
  }

  return (query, candidates) => {
    const queryWords = parseQuery(query);
    if (queryWords.length === 0) return candidates;
    const foldedQuery = foldText(query);
    const digits = foldedQuery.replaceAll(' ', '');
    if (BARCODE_FRAGMENT.test(digits)) return findByBarcode(digits, candidates);

    const terms = queryWords.map(createTerm);
    const matches = findMatches(terms, candidates);
    if (matches.length > 0) return rankMatches(matches, terms, foldedQuery);

    const tolerantTerms = queryWords.map(createTolerantTerm);
    return rankMatches(findMatches(tolerantTerms, candidates), tolerantTerms, foldedQuery);
  };
}
