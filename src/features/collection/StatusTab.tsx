import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { CollectionList } from './CollectionList';
import { StatusEmptyState } from './StatusEmptyState';
import { AppText } from '../../components/AppText';
import { FlavorRow } from '../../components/FlavorRow';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { Touchable } from '../../components/Touchable';
import { COLLECTION_SORTS, sortCollection } from '../../domain/collection';
import type { Flavor } from '../../domain/flavor';
import type { Status } from '../../domain/flavor-state';
import { useAppNavigation, useOpenFlavor } from '../../navigation/routes';
import { defineDeviceValue } from '../../store/device-values';
import { useDeviceValue, useFlavorStates } from '../../store/hooks';
import { useFlavorSearch } from '../../store/use-flavor-search';
import { createStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

const COLLECTION_SORT = defineDeviceValue('collectionSort', z.enum(COLLECTION_SORTS), 'triedAt');

function RandomPickButton({ inStockCount }: { inStockCount: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const title = t('collection.pick.title');
  const subtitle =
    inStockCount === 0
      ? t('collection.emptyTitle.inStock')
      : t('collection.pick.invitation', { count: inStockCount });
  return (
    <Touchable
      label={`${title} ${subtitle}`}
      onPress={() => navigation.navigate('RandomPick')}
      style={styles.pickButton}
    >
      <Illustration name="dice" size={44} />
      <View style={styles.pickText}>
        <AppText variant="section" color="onPrimaryContainer">
          {title}
        </AppText>
        <AppText variant="secondary" color="onPrimaryContainer">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-right" color="onPrimaryContainer" />
    </Touchable>
  );
}

interface StatusTabProps {
  status: Status;
  flavors: readonly Flavor[];
  inStockCount: number;
}

export function StatusTab({ status, flavors, inStockCount }: StatusTabProps) {
  const { t } = useTranslation();
  const openFlavor = useOpenFlavor();
  const styles = useStyles();
  const states = useFlavorStates();
  const [query, setQuery] = useState('');
  const [sort, setSort] = useDeviceValue(COLLECTION_SORT);
  const sorted = useMemo(() => sortCollection(flavors, sort, states), [flavors, sort, states]);
  const results = useFlavorSearch(useDeferredValue(query), sorted);
  const pickButton = <RandomPickButton inStockCount={inStockCount} />;

  return (
    <CollectionList
      items={results}
      renderItem={({ item }) => <FlavorRow flavor={item} onPress={openFlavor} />}
      search={{ label: t('common.searchFlavors'), value: query, onChangeText: setQuery }}
      sort={{
        value: sort,
        values: COLLECTION_SORTS,
        getLabel: (value) =>
          t(value === 'triedAt' ? 'collection.recentlyTried' : `common.sort.${value}`),
        onChange: setSort,
      }}
      header={pickButton}
      emptyState={
        <>
          {inStockCount > 0 && <View style={styles.emptyHeader}>{pickButton}</View>}
          <StatusEmptyState status={status} />
        </>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  pickButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
  emptyHeader: { paddingTop: SPACING.md },
  pickText: { flex: 1, gap: 2 },
}));
