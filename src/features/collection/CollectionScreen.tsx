import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoxesTab } from './boxes/BoxesTab';
import { CardsTab } from './cards/CardsTab';
import { StatusTab } from './StatusTab';
import { useBoxEntries, useCardEntries, useFlavorsWithStatus } from './use-collection';
import { ProgressBar } from '../../components/Progress';
import { Screen, TabTitle, TopBar } from '../../components/Screen';
import { TopTabs } from '../../components/TopTabs';
import { isUnlocked } from '../../domain/cards';
import { STATUSES } from '../../domain/flavor-state';
import { calculateProgress } from '../../domain/progress';
import { useFormatter } from '../../i18n/hooks';
import type { TabParams } from '../../navigation/routes';
import { useFlavorIndex, useFlavorStates } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

const TABS = [...STATUSES, 'cards', 'boxes'] as const;

function CollectionTitle() {
  const { t } = useTranslation();
  const { triedCount, totalCount } = calculateProgress(useFlavorIndex().flavors, useFlavorStates());
  return (
    <>
      <TabTitle
        title={t('common.tabs.collection')}
        detail={totalCount > 0 ? t('collection.progress', { triedCount, totalCount }) : undefined}
      />
      <View style={styles.progress}>
        <ProgressBar fraction={triedCount / Math.max(totalCount, 1)} />
      </View>
    </>
  );
}

export function CollectionScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Collection'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const tab = TABS.find((key) => key === route.params?.tab) ?? 'tried';
  const flavors = {
    tried: useFlavorsWithStatus('tried'),
    wishlist: useFlavorsWithStatus('wishlist'),
    inStock: useFlavorsWithStatus('inStock'),
    favorite: useFlavorsWithStatus('favorite'),
  };
  const cards = useCardEntries();
  const boxes = useBoxEntries();
  const countedItems = { ...flavors, cards: cards.filter(isUnlocked), boxes };

  return (
    <Screen>
      <TopBar>
        <CollectionTitle />
        <TopTabs
          tabs={TABS.map((key) => ({
            key,
            label: `${t(`collection.tabs.${key}`)} ${formatNumber(countedItems[key].length)}`,
          }))}
          selectedKey={tab}
          onSelect={(key) => navigation.setParams({ tab: key })}
        />
      </TopBar>
      {tab === 'cards' && <CardsTab entries={cards} />}
      {tab === 'boxes' && <BoxesTab boxes={boxes} />}
      {tab !== 'cards' && tab !== 'boxes' && (
        <StatusTab
          key={tab}
          status={tab}
          flavors={flavors[tab]}
          inStockCount={flavors.inStock.length}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
