import Papa from 'papaparse';

import { formatIsoDate } from '../../domain/iso-date';
import { calculateScore } from '../../domain/rating';
import { compareText } from '../../domain/text';
import type { Formatter } from '../../i18n/formatter';
import type { Runtime } from '../runtime';

/** Without it, Excel reads UTF-8 as a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** papaparse's own pattern does not match a formula of several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
const RATING_COMPONENTS = ['taste', 'aroma', 'value', 'sweet', 'sour'] as const;
const FLAGS = ['favorite', 'wishlist', 'inStock'] as const;

/** One row for each flavor with a rating, a status or a note, in the app's language. */
export function createRatingsCsv({ records, flavors, i18n }: Runtime, formatter: Formatter) {
  const { t } = i18n;
  const { flavorsById } = flavors.getState();
  const header = [
    t('common.brand'),
    t('backup.csv.flavor'),
    t('common.category'),
    t('flavor.yourScore'),
    ...RATING_COMPONENTS.map((component) => t(`rating.component.${component}`)),
    t('flavor.status.tried'),
    ...FLAGS.map((flag) => t(`flavor.status.${flag}`)),
    t('flavor.note'),
  ];

  const rows = [...records.getState().flavorState]
    .filter(([, state]) => Object.values(state).some(Boolean))
    .map(([flavorId, state]) => {
      const flavor = flavorsById.get(flavorId);
      const score = calculateScore(state.rating);
      return [
        flavor?.brandName ?? '',
        flavor?.name ?? flavorId,
        flavor ? t(`flavor.category.${flavor.category}`) : '',
        score === null ? '' : formatter.formatScore(score),
        ...RATING_COMPONENTS.map((component) => {
          const choice = state.rating?.[component];
          return choice ? t(`rating.choice.${choice}`) : '';
        }),
        state.triedAt === null ? '' : formatIsoDate(state.triedAt),
        ...FLAGS.map((flag) => (state[flag] ? t('backup.csv.yes') : '')),
        state.note,
      ];
    })
    .sort((left, right) => compareText(left.join('\t'), right.join('\t')));

  // Where the decimal separator is a comma, spreadsheets expect semicolons between columns.
  const delimiter = formatter.formatNumber(0.5).includes(',') ? ';' : ',';
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([header, ...rows], { delimiter, escapeFormulae: FORMULA_PATTERN })
  );
}
