import { useTranslation } from 'react-i18next';

import { isUnlocked, type CardEntry } from '../../../domain/cards';
import { useCatalogState, useFlavorIndex } from '../../../store/hooks';

/** Returns a function that words a card's rule: as a task, or as an achievement once unlocked. */
export function useGoalText(): (entry: CardEntry) => string {
  const { t } = useTranslation();
  const { brands } = useCatalogState().catalog;
  const { flavorsById } = useFlavorIndex();

  return (entry) => {
    const { goal } = entry;
    const prefix = isUnlocked(entry) ? 'cards.achieved' : 'cards.goal';
    if (goal.scope === 'flavor') {
      const { name = '', brandName = '' } = flavorsById.get(goal.flavorId) ?? {};
      return t(`${prefix}.${goal.action}.flavor`, { name: `${brandName} ${name}` });
    }
    const brand = brands.find(({ id }) => id === goal.brandId)?.name ?? '';
    if (goal.scope === 'brand') return t(`${prefix}.brandComplete`, { brand });
    return goal.brandId === undefined
      ? t(`${prefix}.${goal.action}.any`, { count: goal.count })
      : t(`${prefix}.${goal.action}.brand`, { count: goal.count, brand });
  };
}
