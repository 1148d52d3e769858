import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandList } from '../../components/BrandList';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { CATEGORY_ICONS } from '../../components/FlavorImage';
import { OptionRow } from '../../components/OptionRow';
import { BottomBar } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { CATEGORIES } from '../../domain/catalog';
import { toggleItem, type FlavorFilters } from '../../domain/flavor-filter';
import { useFlavorIndex } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

interface FilterChipsProps {
  filters: FlavorFilters;
  onChange: (filters: FlavorFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const { brands } = useFlavorIndex();
  const [openSheet, setOpenSheet] = useState<'category' | 'brand' | null>(null);
  const { categories, brandIds, isLimited, isUntried } = filters;
  const update = (changes: Partial<FlavorFilters>) => onChange({ ...filters, ...changes });
  const closeSheet = () => setOpenSheet(null);

  function getCategoryLabel(): string {
    const [category] = categories;
    if (categories.length > 1) return t('catalog.categoryCount', { count: categories.length });
    return category ? t(`flavor.category.${category}`) : t('common.category');
  }

  function getBrandLabel(): string {
    if (brandIds.length > 1) return t('catalog.brandCount', { count: brandIds.length });
    return brands.find((brand) => brand.id === brandIds[0])?.name ?? t('common.brand');
  }

  return (
    <ChipRow>
      <Chip
        kind="menu"
        label={getCategoryLabel()}
        isSelected={categories.length > 0}
        onPress={() => setOpenSheet('category')}
      />
      <Chip
        kind="menu"
        label={getBrandLabel()}
        isSelected={brandIds.length > 0}
        onPress={() => setOpenSheet('brand')}
      />
      <Chip
        label={t('flavor.limited')}
        isSelected={isLimited}
        onPress={() => update({ isLimited: !isLimited })}
      />
      <Chip
        label={t('catalog.untried')}
        isSelected={isUntried}
        onPress={() => update({ isUntried: !isUntried })}
      />
      {openSheet === 'category' && (
        <Sheet title={t('common.category')} onClose={closeSheet}>
          {CATEGORIES.map((category) => (
            <OptionRow
              key={category}
              role="checkbox"
              icon={CATEGORY_ICONS[category]}
              label={t(`flavor.category.${category}`)}
              isChecked={categories.includes(category)}
              onPress={() => update({ categories: toggleItem(categories, category) })}
            />
          ))}
          <Button label={t('common.done')} onPress={closeSheet} style={styles.done} />
        </Sheet>
      )}
      {openSheet === 'brand' && (
        <Sheet title={t('common.brand')} isFullHeight onClose={closeSheet}>
          <BrandList
            role="checkbox"
            selectedIds={brandIds}
            onPress={(brand) => update({ brandIds: toggleItem(brandIds, brand.id) })}
          />
          <BottomBar>
            <Button
              variant="tonal"
              label={t('common.clear')}
              isDisabled={brandIds.length === 0}
              onPress={() => update({ brandIds: [] })}
            />
            <Button label={t('common.done')} onPress={closeSheet} />
          </BottomBar>
        </Sheet>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ done: { marginTop: SPACING.md } });
