import { useTranslation } from 'react-i18next';

import { BarRow } from './BarRow';
import { ProfileSection } from './ProfileSection';
import { TagBubble, useTagColor } from './TagBubble';
import { getTagLabel } from '../../domain/flavor';
import type { TagPreference } from '../../domain/taste-profile';
import { capitalize } from '../../domain/text';
import { useFormatter, useLanguage } from '../../i18n/hooks';
import { useFlavorIndex } from '../../store/hooks';

function TagBar({ tagId, points, maxPoints }: TagPreference & { maxPoints: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const color = useTagColor(tagId);
  const name = capitalize(getTagLabel(useFlavorIndex().tagsById, tagId, useLanguage()));
  const value = (points > 0 ? '+' : '−') + formatNumber(Math.abs(points));
  return (
    <BarRow
      name={name}
      value={value}
      label={`${name}: ${t('tasteProfile.points', { points: value })}`}
      fraction={Math.abs(points) / maxPoints}
      color={color}
      leading={<TagBubble tagId={tagId} size={40} />}
    />
  );
}

/** Both sections share one scale, so that their bars are comparable. */
export function TagChart(preferences: Record<'liked' | 'disliked', TagPreference[]>) {
  const { t } = useTranslation();
  const { liked, disliked } = preferences;
  const maxPoints = Math.max(...[...liked, ...disliked].map(({ points }) => Math.abs(points)));
  return (['liked', 'disliked'] as const)
    .filter((kind) => preferences[kind].length > 0)
    .map((kind) => (
      <ProfileSection
        key={kind}
        title={t(`tasteProfile.${kind}`)}
        subtitle={t(`tasteProfile.${kind}Hint`)}
      >
        {preferences[kind].map((preference) => (
          <TagBar key={preference.tagId} {...preference} maxPoints={maxPoints} />
        ))}
      </ProfileSection>
    ));
}
