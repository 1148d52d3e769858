import { useTranslation } from 'react-i18next';

import type { Flavor } from '../domain/flavor';
import { hasStatus, STATUSES } from '../domain/flavor-state';
import { calculateScore } from '../domain/rating';
import { useFormatter } from '../i18n/hooks';
import { useFlavorState } from '../store/hooks';

function getMarker(flavor: Flavor) {
  if (!flavor.active) return 'discontinued';
  if (flavor.isCustom) return 'custom';
  return flavor.limited ? 'limited' : null;
}

/** What a row, a card or a header shows of a flavor, and the sentence that a screen reader says. */
export function useFlavorSummary(flavor: Flavor) {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const state = useFlavorState(flavor.id);
  const score = calculateScore(state.rating);
  const markerKey = getMarker(flavor);
  const marker = markerKey && t(`flavor.${markerKey}`);
  const origin = [flavor.brandName, t(`flavor.category.${flavor.category}`)].filter(Boolean);
  const statuses = STATUSES.filter((status) => hasStatus(state, status));
  const labelParts = [
    flavor.name,
    ...origin,
    marker,
    score !== null && t('flavor.scoreLabel', { score: formatScore(score) }),
    ...statuses.map((status) => t(`flavor.status.${status}`)),
  ];
  return {
    state,
    score,
    marker,
    subtitle: origin.join(' · '),
    label: labelParts.filter(Boolean).join(', '),
  };
}
