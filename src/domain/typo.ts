/**
 * Whether `word` starts with `prefix` after at most one substitution, insertion, deletion or
 * swap of adjacent characters in `prefix`.
 */
export function startsWithOneTypo(word: string, prefix: string): boolean {
  let index = 0;
  while (index < prefix.length && word[index] === prefix[index]) index++;
  const rest = prefix.slice(index + 1);
  return (
    word.startsWith(rest, index + 1) ||
    word.startsWith(rest, index) ||
    word.startsWith(prefix.slice(index), index + 1) ||
    (word[index] === rest[0] &&
      word[index + 1] === prefix[index] &&
      word.startsWith(rest.slice(1), index + 2))
  );
}
