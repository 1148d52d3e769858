import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { TierListCard } from './TierListCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { NewTierListDialog } from '../../components/NewTierListDialog';
import { Screen, TabTitle, TopBar } from '../../components/Screen';
import { MAX_TIER_LISTS } from '../../domain/tier-list';
import { useAppNavigation } from '../../navigation/routes';
import { useTierLists, type TierListEntry } from '../../store/use-tier-lists';
import { SPACING } from '../../theme/tokens';

export function TiersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tierLists = useTierLists();
  const [isCreating, setIsCreating] = useState(false);
  const listRef = useRef<ComponentRef<typeof FlatList<TierListEntry>>>(null);
  useScrollToTop(listRef);
  const hasTierLists = tierLists.length > 0;
  const usage = t('tiers.usage', { listCount: tierLists.length, limit: MAX_TIER_LISTS });
  const openEditor = (tierListId: string) => navigation.navigate('TierEditor', { tierListId });

  return (
    <Screen>
      <TopBar>
        <TabTitle title={t('common.tabs.tiers')} detail={hasTierLists ? usage : undefined} />
      </TopBar>
      <FlatList
        ref={listRef}
        data={tierLists}
        initialNumToRender={4}
        renderItem={({ item }) => <TierListCard tierList={item} onOpen={openEditor} />}
        contentContainerStyle={hasTierLists ? styles.list : styles.emptyList}
        ListEmptyComponent={
          <EmptyState
            illustration="medal"
            title={t('tiers.emptyTitle')}
            message={t('tiers.emptyMessage')}
          >
            <Button icon="plus" label={t('tiers.newList')} onPress={() => setIsCreating(true)} />
          </EmptyState>
        }
      />
      {hasTierLists && (
        <FloatingButton
          icon="plus"
          label={t('tiers.new')}
          accessibilityLabel={t('tiers.newList')}
          onPress={() => setIsCreating(true)}
        />
      )}
      {isCreating && (
        <NewTierListDialog
          onCreate={(tierListId) => {
            setIsCreating(false);
            openEditor(tierListId);
          }}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyList: { flexGrow: 1 },
});
