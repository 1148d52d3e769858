import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { AddToStashButton } from './AddToStashButton';
import { BoxPicture, BoxStock } from './BoxSummary';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { BOX_SORTS, sortBoxEntries, type BoxEntry } from '../../../domain/sampler-boxes';
import { searchNames } from '../../../domain/search';
import { useAppNavigation } from '../../../navigation/routes';
import { defineDeviceValue } from '../../../store/device-values';
import { useDeviceValue } from '../../../store/hooks';
import { createStyles } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { CatalogFallback } from '../CatalogFallback';
import { CollectionList } from '../CollectionList';

const BOX_SORT = defineDeviceValue('boxSort', z.enum(BOX_SORTS), 'brand');

function getSearchText({ name, brandName, flavors }: BoxEntry): string {
  return [brandName, name, ...flavors.map((flavor) => flavor.name)].join(' ');
}

function BoxTile({ box }: { box: BoxEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const subtitle = `${box.brandName} · ${t('common.flavorCount', { count: box.flavors.length })}`;
  return (
    <View style={styles.tile}>
      <Touchable
        label={`${box.name}, ${subtitle}`}
        onPress={() => navigation.navigate('SamplerBox', { boxId: box.id })}
      >
        <BoxPicture box={box} height={104} />
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <AppText variant="section">{box.name}</AppText>
            <AppText variant="secondary">{subtitle}</AppText>
          </View>
          <Icon name="chevron-right" color="secondaryText" />
        </View>
      </Touchable>
      <View style={styles.footer}>
        <BoxStock box={box} />
        <AddToStashButton box={box} variant="tonal" isCompact />
      </View>
    </View>
  );
}

export function BoxesTab({ boxes }: { boxes: readonly BoxEntry[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [sort, setSort] = useDeviceValue(BOX_SORT);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock style={styles.placeholder} />
      <SkeletonBlock style={styles.placeholder} />
    </Skeleton>
  );

  return (
    <CollectionList
      items={searchNames(query, sortBoxEntries(boxes, sort), getSearchText)}
      renderItem={({ item }) => <BoxTile box={item} />}
      search={{ label: t('collection.boxes.search'), value: query, onChangeText: setQuery }}
      sort={{
        value: sort,
        values: BOX_SORTS,
        getLabel: (value) => t(`collection.boxes.sort.${value}`),
        onChange: setSort,
      }}
      emptyState={
        <CatalogFallback
          illustration="box"
          title={t('collection.boxes.none')}
          skeleton={skeleton}
        />
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
  },
  title: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.md,
    padding: SPACING.md,
    paddingTop: SPACING.sm,
  },
  placeholder: { height: 224, margin: SPACING.lg, marginBottom: 0, borderRadius: RADIUS.card },
}));
