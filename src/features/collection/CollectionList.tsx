import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { useAnnouncement } from '../../components/use-announcement';
import { SPACING } from '../../theme/tokens';

interface SortControl<Sort> {
  value: Sort;
  values: readonly Sort[];
  getLabel: (sort: Sort) => string;
  onChange: (sort: Sort) => void;
}

function SortMenu<Sort>({ value, values, getLabel, onChange }: SortControl<Sort>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-vertical"
        color="primary"
        label={t('common.sortedBy', { sort: getLabel(value) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('common.sortBy')}
          options={values.map((option) => ({ value: option, label: getLabel(option) }))}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface CollectionListProps<Item, Sort> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'numColumns' | 'getItemType'
> {
  /** The items that match the search, in their order. */
  items: readonly Item[];
  search: { label: string; value: string; onChangeText: (text: string) => void };
  sort: SortControl<Sort>;
  /** Shown above the items, except during a search. */
  header?: ReactNode;
  /** Shown when the tab has no items at all. */
  emptyState: ReactElement;
}

/** The content of one tab: search and sort, then the items. */
export function CollectionList<Item, Sort>({
  items,
  search,
  sort,
  header,
  emptyState,
  ...listProps
}: CollectionListProps<Item, Sort>) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const isSearching = search.value !== '';
  useScrollToTop(listRef);
  useAnnouncement(isSearching ? t('collection.resultCount', { count: items.length }) : undefined);

  const listHeader = (
    <>
      <View style={styles.toolbar}>
        <SearchField {...search} style={styles.search} />
        <SortMenu {...sort} />
      </View>
      {!isSearching && header}
    </>
  );
  const noMatchState = (
    <EmptyState
      illustration="search"
      title={t('collection.noMatch')}
      message={t('common.checkSpelling')}
    >
      <Button
        variant="tonal"
        label={t('collection.showAll')}
        onPress={() => search.onChangeText('')}
      />
    </EmptyState>
  );

  return (
    <FlashList
      {...listProps}
      key={listProps.numColumns}
      ref={listRef}
      data={items}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={isSearching || items.length > 0 ? listHeader : null}
      ListEmptyComponent={isSearching ? noMatchState : emptyState}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  search: { flex: 1 },
});
