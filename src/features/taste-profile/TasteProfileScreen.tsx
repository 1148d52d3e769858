import { useTranslation } from 'react-i18next';

import { ProfileSummary } from './ProfileSummary';
import { BrandProgress, CategoryProgress } from './ProgressCharts';
import { ScoreChart } from './ScoreChart';
import { TagChart } from './TagChart';
import { TendencyChart } from './TendencyChart';
import { EmptyState } from '../../components/EmptyState';
import { FindFlavorButton } from '../../components/FindFlavorButton';
import { Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { RatedFlavor } from '../../domain/recommendations';
import {
  calculateAverageScore,
  calculateBrandProgress,
  getTagPreferences,
} from '../../domain/taste-profile';
import { useFormatter } from '../../i18n/hooks';
import { useFlavorIndex, useFlavorStates } from '../../store/hooks';
import { useRatedFlavors } from '../../store/use-rated-flavors';

function TasteProfile({ ratedFlavors }: { ratedFlavors: RatedFlavor[] }) {
  const { t } = useTranslation();
  const { formatNumber, formatScore } = useFormatter();
  const { brands, flavors } = useFlavorIndex();
  const states = useFlavorStates();
  const { liked, disliked } = getTagPreferences(ratedFlavors);
  const brandProgress = calculateBrandProgress(brands, flavors, states);
  const triedBrandCount = brandProgress.filter(({ triedCount }) => triedCount > 0).length;
  const averageScore = calculateAverageScore(ratedFlavors);
  return (
    <>
      <ProfileSummary
        likedTags={liked}
        figures={[
          { label: t('tasteProfile.rated'), value: formatNumber(ratedFlavors.length) },
          { label: t('tasteProfile.averageScore'), value: formatScore(averageScore) },
          { label: t('tasteProfile.brandsTried'), value: formatNumber(triedBrandCount) },
        ]}
      />
      <TagChart liked={liked} disliked={disliked} />
      <ScoreChart ratedFlavors={ratedFlavors} />
      <TendencyChart ratedFlavors={ratedFlavors} component="sweet" />
      <TendencyChart ratedFlavors={ratedFlavors} component="sour" />
      <CategoryProgress />
      <BrandProgress brands={brandProgress} />
    </>
  );
}

export function TasteProfileScreen() {
  const { t } = useTranslation();
  const ratedFlavors = useRatedFlavors();
  return (
    <Screen>
      <StackHeader title={t('tasteProfile.title')} />
      <ScrollContent>
        {ratedFlavors.length > 0 ? (
          <TasteProfile ratedFlavors={ratedFlavors} />
        ) : (
          <EmptyState
            illustration="chart"
            title={t('tasteProfile.emptyTitle')}
            message={t('tasteProfile.emptyMessage')}
          >
            <FindFlavorButton />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
