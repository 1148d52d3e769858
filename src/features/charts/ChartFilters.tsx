import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartSelection } from './use-chart-selection';
import { BrandList } from '../../components/BrandList';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { CATEGORY_ICONS } from '../../components/FlavorImage';
import { BottomBar } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { CATEGORIES } from '../../domain/catalog';
import { useFlavorIndex } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

const BRAND_CHIP_COUNT = 8;

interface SelectionProps {
  selection: ChartSelection;
}

/** Opens the list of all brands. Only Your Charts can do without a brand. */
function BrandMenu({ selection: { tab, filter, setFilter } }: SelectionProps) {
  const { t } = useTranslation();
  const { brands } = useFlavorIndex();
  const [isOpen, setIsOpen] = useState(false);
  const brand = brands.find(({ id }) => id === filter.brandId);

  function selectBrand(brandId: string | undefined) {
    setFilter({ ...filter, brandId });
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        kind="menu"
        label={brand?.name ?? t('common.brand')}
        isSelected={brand !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.brand')} isFullHeight onClose={() => setIsOpen(false)}>
          <BrandList
            role="radio"
            selectedIds={brand ? [brand.id] : []}
            onPress={({ id }) => selectBrand(id)}
          />
          {tab === 'own' && (
            <BottomBar>
              <Button
                variant="tonal"
                label={t('charts.allBrands')}
                onPress={() => selectBrand(undefined)}
              />
            </BottomBar>
          )}
        </Sheet>
      )}
    </>
  );
}

function CategoryMenu({ selection: { filter, setFilter } }: SelectionProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = CATEGORIES.map((category) => ({
    value: category,
    label: t(`flavor.category.${category}`),
    icon: CATEGORY_ICONS[category],
  }));
  return (
    <>
      <Chip
        kind="menu"
        label={filter.category ? t(`flavor.category.${filter.category}`) : t('common.category')}
        isSelected={filter.category !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('common.category')}
          options={[
            { value: undefined, label: t('charts.allCategories'), icon: 'shape-outline' },
            ...options,
          ]}
          selectedValue={filter.category}
          onSelect={(category) => setFilter({ ...filter, category })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ChartFilters({ selection }: SelectionProps) {
  const { t } = useTranslation();
  const { tab, filter, setFilter, rankedBrands } = selection;
  if (tab === 'overall') return null;
  const otherBrands = rankedBrands.filter(({ id }) => id !== filter.brandId);
  return (
    <View style={styles.filters}>
      {/* The selected brand is the first chip, so a new key scrolls it into view. */}
      <ChipRow key={tab === 'brand' ? filter.brandId : tab}>
        {tab !== 'category' && <BrandMenu selection={selection} />}
        {tab === 'own' && <CategoryMenu selection={selection} />}
        {otherBrands.slice(0, BRAND_CHIP_COUNT).map(({ id, name }) => (
          <Chip
            key={id}
            kind="radio"
            label={name}
            isSelected={false}
            onPress={() => setFilter({ brandId: id })}
          />
        ))}
        {tab === 'category' &&
          CATEGORIES.map((category) => (
            <Chip
              key={category}
              kind="radio"
              label={t(`flavor.category.${category}`)}
              isSelected={category === filter.category}
              onPress={() => setFilter({ category })}
            />
          ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: SPACING.sm } });
