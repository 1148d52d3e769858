import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import type { Brand } from '../domain/catalog';
import { searchNames } from '../domain/search';
import { useFlavorIndex } from '../store/hooks';
import { SPACING } from '../theme/tokens';

interface BrandListProps {
  role: 'radio' | 'checkbox';
  selectedIds: readonly string[];
  onPress: (brand: Brand) => void;
}

/** The searchable list of the catalog's brands, for a full-height sheet. */
export function BrandList({ role, selectedIds, onPress }: BrandListProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { brands } = useFlavorIndex();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label={t('common.searchBrands')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        data={searchNames(query, brands, (brand) => brand.name)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: bottom }]}
        ListEmptyComponent={<EmptyState illustration="search" title={t('common.noBrandsMatch')} />}
        renderItem={({ item }) => (
          <OptionRow
            role={role}
            label={item.name}
            isChecked={selectedIds.includes(item.id)}
            onPress={() => onPress(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg },
});
