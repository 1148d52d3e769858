import { MAX_SCORE } from '../domain/rating';

export interface Formatter {
  /** One decimal, except for a perfect 10. */
  formatScore(score: number): string;
  formatNumber(value: number): string;
  formatDate(timestamp: number): string;
  formatDateTime(timestamp: number): string;
}

const formattersByLocale = new Map<string, Formatter>();

function createFormatter(locale: string): Formatter {
  const numberFormat = new Intl.NumberFormat(locale);
  const scoreFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const dateOptions = { day: 'numeric', month: 'long', year: 'numeric' } as const;
  const timeOptions = { hour: 'numeric', minute: '2-digit' } as const;
  return {
    formatScore: (score) => (score === MAX_SCORE ? numberFormat : scoreFormat).format(score),
    formatNumber: (value) => numberFormat.format(value),
    formatDate: (timestamp) => new Date(timestamp).toLocaleDateString(locale, dateOptions),
    formatDateTime: (timestamp) =>
      new Date(timestamp).toLocaleString(locale, { ...dateOptions, ...timeOptions }),
  };
}

/** Cached, because constructing an Intl formatter is slow on Hermes. */
export function getFormatter(locale: string): Formatter {
  const formatter = formattersByLocale.get(locale) ?? createFormatter(locale);
  formattersByLocale.set(locale, formatter);
  return formatter;
}
