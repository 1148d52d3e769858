import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BarRow } from './BarRow';
import { ProfileSection } from './ProfileSection';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CATEGORY_ICONS } from '../../components/FlavorImage';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/Progress';
import type { Brand } from '../../domain/catalog';
import type { Progress } from '../../domain/progress';
import { calculateCategoryProgress } from '../../domain/taste-profile';
import { useFlavorIndex, useFlavorStates } from '../../store/hooks';
import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const COLLAPSED_BRAND_COUNT = 5;
/** The window width per column of rings, the page's padding included. */
const RING_COLUMN_WIDTH = 96;

export function CategoryProgress() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { flavors } = useFlavorIndex();
  const states = useFlavorStates();
  const categories = calculateCategoryProgress(flavors, states);
  const columnCount = Math.max(1, Math.floor(width / (RING_COLUMN_WIDTH * fontScale)));
  if (categories.length === 0) return null;
  return (
    <ProfileSection title={t('tasteProfile.categories')}>
      <View style={styles.rings}>
        {categories.map(({ category, triedCount, totalCount }) => {
          const name = t(`flavor.category.${category}`);
          return (
            <View
              key={category}
              accessible
              role="img"
              aria-label={t('tasteProfile.progressLabel', { name, triedCount, totalCount })}
              style={[styles.ring, { width: `${100 / columnCount}%` }]}
            >
              <ProgressRing fraction={triedCount / totalCount} size={58}>
                <Icon name={CATEGORY_ICONS[category]} color="primary" />
              </ProgressRing>
              <AppText variant="badge" isCentered style={styles.ringName}>
                {name}
              </AppText>
              <AppText variant="caption" color="secondaryText" isCentered>
                {t('tasteProfile.progress', { triedCount, totalCount })}
              </AppText>
            </View>
          );
        })}
      </View>
    </ProfileSection>
  );
}

export function BrandProgress({ brands }: { brands: (Progress & { brand: Brand })[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  if (brands.length === 0) return null;
  const visibleBrands = isExpanded ? brands : brands.slice(0, COLLAPSED_BRAND_COUNT);
  return (
    <ProfileSection title={t('tasteProfile.brands')}>
      {visibleBrands.map(({ brand: { id, name }, triedCount, totalCount }) => (
        <BarRow
          key={id}
          name={name}
          value={t('tasteProfile.progress', { triedCount, totalCount })}
          label={t('tasteProfile.progressLabel', { name, triedCount, totalCount })}
          fraction={triedCount / totalCount}
          color={triedCount === totalCount ? colors.success : colors.primary}
        />
      ))}
      {brands.length > COLLAPSED_BRAND_COUNT && (
        <Button
          variant="text"
          isCompact
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'tasteProfile.showFewerBrands' : 'tasteProfile.showAllBrands')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.lg },
  ring: { alignItems: 'center' },
  ringName: { marginTop: 6 },
  toggle: { marginBottom: -SPACING.sm },
});
