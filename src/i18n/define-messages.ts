import type { Language } from '../domain/language';

type SameKeys<English> = {
  [Key in keyof English]: English[Key] extends string ? string : SameKeys<English[Key]>;
};

/** Declares the messages of one area. The type checker requires the same keys in each language. */
export function defineMessages<const English>(
  messages: { en: English } & Record<Exclude<Language, 'en'>, NoInfer<SameKeys<English>>>,
) {
  return messages;
}
