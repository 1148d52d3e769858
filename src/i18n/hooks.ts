import { createContext, use } from 'react';

import { getFormatter, type Formatter } from './formatter';
import type { Language } from '../domain/language';

export const LocaleContext = createContext<{ language: Language; locale: string }>({
  language: 'en',
  locale: 'en',
});

/** The language for texts that come from the catalog. */
export function useLanguage(): Language {
  return use(LocaleContext).language;
}

export function useFormatter(): Formatter {
  return getFormatter(use(LocaleContext).locale);
}
