import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { BrandList } from './BrandList';
import { ChoiceSheet } from './ChoiceSheet';
import { CATEGORY_ICONS } from './FlavorImage';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { CATEGORIES } from '../domain/catalog';
import { isInScope, type TierScope } from '../domain/tier-list';
import { useFlavorIndex, useFlavorStates } from '../store/hooks';

interface TierScopeFieldProps {
  scope: TierScope;
  onChange: (scope: TierScope) => void;
}

export function TierScopeField({ scope, onChange }: TierScopeFieldProps) {
  const { t } = useTranslation();
  const { flavors, brands } = useFlavorIndex();
  const states = useFlavorStates();
  const [openSheet, setOpenSheet] = useState<'brand' | 'category' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const brand = brands.find(({ id }) => scope.type === 'brand' && id === scope.brandId);
  const category = scope.type === 'category' ? scope.category : null;
  const flavorCount = flavors.filter((flavor) => isInScope(flavor, scope, states)).length;

  return (
    <View>
      <AppText variant="item">{t('tiers.scope.title')}</AppText>
      <View role="radiogroup" aria-label={t('tiers.scope.title')}>
        <OptionRow
          role="radio"
          icon="check-circle-outline"
          label={t('tiers.scope.all')}
          isChecked={scope.type === 'all'}
          onPress={() => onChange({ type: 'all' })}
        />
        <OptionRow
          role="radio"
          icon="tag-outline"
          label={brand?.name ?? t('tiers.scope.brand')}
          isChecked={scope.type === 'brand'}
          onPress={() => setOpenSheet('brand')}
        />
        <OptionRow
          role="radio"
          icon={category ? CATEGORY_ICONS[category] : 'shape-outline'}
          label={t(category ? `flavor.category.${category}` : 'tiers.scope.category')}
          isChecked={scope.type === 'category'}
          onPress={() => setOpenSheet('category')}
        />
      </View>
      <AppText variant="secondary">{t('tiers.scope.count', { count: flavorCount })}</AppText>
      {openSheet === 'brand' && (
        <Sheet title={t('common.brand')} isFullHeight onClose={closeSheet}>
          <BrandList
            role="radio"
            selectedIds={brand ? [brand.id] : []}
            onPress={({ id }) => {
              onChange({ type: 'brand', brandId: id });
              closeSheet();
            }}
          />
        </Sheet>
      )}
      {openSheet === 'category' && (
        <ChoiceSheet
          title={t('common.category')}
          options={CATEGORIES.map((value) => ({
            value,
            label: t(`flavor.category.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          selectedValue={category}
          onSelect={(value) => value && onChange({ type: 'category', category: value })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
