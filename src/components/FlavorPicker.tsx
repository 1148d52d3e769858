import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from './EmptyState';
import { FlavorRow } from './FlavorRow';
import { SearchField } from './SearchField';
import { compareByName, type Flavor } from '../domain/flavor';
import { useFlavorSearch } from '../store/use-flavor-search';
import { SPACING } from '../theme/tokens';

interface FlavorPickerProps {
  flavors: readonly Flavor[];
  onPick: (flavor: Flavor) => void;
  /** Shown below the results, and as the action when nothing matches. */
  renderFooter?: (query: string) => ReactElement;
}

/** A search field over a list of flavors. It fills its parent. */
export function FlavorPicker({ flavors, onPick, renderFooter }: FlavorPickerProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const results = useFlavorSearch(query, [...flavors].sort(compareByName));
  const footer = renderFooter?.(query);
  return (
    <View style={styles.container}>
      <SearchField
        label={t('common.searchFlavors')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={results}
        keyExtractor={(flavor) => flavor.id}
        renderItem={({ item }) => <FlavorRow flavor={item} onPress={onPick} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom }}
        ListFooterComponent={results.length > 0 ? footer : null}
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('common.noFlavorsMatch')}
            message={t('common.checkSpelling')}
          >
            {footer}
          </EmptyState>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  footer: { padding: SPACING.lg },
});
