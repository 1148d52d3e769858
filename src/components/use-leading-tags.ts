import { useTranslation } from 'react-i18next';

import { getTagLabel } from '../domain/flavor';
import type { TagPreference } from '../domain/taste-profile';
import { capitalize } from '../domain/text';
import { useLanguage } from '../i18n/hooks';
import { useFlavorIndex } from '../store/hooks';

const LEADING_TAG_COUNT = 3;

/** The first of `likedTags`, and a sentence that names them. It is null without a liked tag. */
export function useLeadingTags(likedTags: readonly TagPreference[]) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { tagsById } = useFlavorIndex();
  const tagIds = likedTags.slice(0, LEADING_TAG_COUNT).map(({ tagId }) => tagId);
  const labels = tagIds.map((tagId) => getTagLabel(tagsById, tagId, language));
  const last = labels.pop();
  if (last === undefined) return { tagIds, sentence: null };
  const values = { count: tagIds.length, others: labels.join(', '), last };
  return { tagIds, sentence: capitalize(t('tasteProfile.leaders', values)) };
}
