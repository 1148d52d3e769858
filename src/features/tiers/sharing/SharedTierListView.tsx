import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SharedTile } from './SharedTile';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { BottomBar } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { TierListLimitDialog } from '../../../components/TierListLimitDialog';
import { TIER_GAP, TierRow } from '../../../components/TierRow';
import { countFlavors, resolveRows } from '../../../domain/tier-list';
import { resolveSnapshot } from '../../../domain/tier-snapshot';
import { useFormatter } from '../../../i18n/hooks';
import { useAppNavigation } from '../../../navigation/routes';
import type { SharedTierList } from '../../../services/api/api';
import { useCatalogState, useFlavorIndex, useRuntime } from '../../../store/hooks';
import { saveSnapshotCopy } from '../../../store/share-links';
import { SPACING } from '../../../theme/tokens';
import { BOARD_PADDING, createGrid } from '../editor/board-geometry';
import { useTileLimit } from '../use-tile-limit';

/** How much narrower the rows are here than in the editor. */
const ROW_INSET = 2 * (SPACING.lg - BOARD_PADDING);

export function SharedTierListView({ list }: { list: SharedTierList }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const { isRefreshing } = useCatalogState();
  const { tileSize } = createGrid(useWindowDimensions().width - ROW_INSET);
  const [isLimitShown, setIsLimitShown] = useState(false);

  const { flavorsById, foreignFlavors } = resolveSnapshot(list, useFlavorIndex().flavorsById);
  const rows = resolveRows(list.rows, flavorsById);
  const getTileLimit = useTileLimit(rows);
  const entryCount = list.rows.flatMap((row) => row.flavorIds).length;
  const unknownCount = entryCount - countFlavors(rows);
  const hasUnknownFlavors = unknownCount > 0;

  useEffect(() => {
    if (hasUnknownFlavors) void runtime.catalog.refresh();
  }, [hasUnknownFlavors, runtime]);

  function saveCopy() {
    const tierListId = saveSnapshotCopy(runtime, list);
    if (tierListId === null) return setIsLimitShown(true);
    navigation.replace('TierEditor', { tierListId });
    runtime.toasts.show({ message: t('tierSharing.viewer.saved') });
  }

  return (
    <>
      {hasUnknownFlavors && !isRefreshing && (
        <Banner
          icon="cloud-off-outline"
          message={t('tierSharing.viewer.unknownFlavors', { count: unknownCount })}
        />
      )}
      <ScrollContent>
        <View style={styles.header}>
          <AppText variant="title" role="heading">
            {list.name}
          </AppText>
          <AppText variant="secondary">
            {t('tierSharing.ranked', { count: entryCount })}
            {' · '}
            {formatDate(Date.parse(list.createdAt))}
          </AppText>
          <AppText variant="secondary">{t('tierSharing.viewer.scoreHint')}</AppText>
        </View>
        <View style={styles.rows}>
          {rows.map(({ tier, flavors }, rowIndex) => (
            <TierRow key={tier} tier={tier} tileSize={tileSize}>
              {flavors.slice(0, getTileLimit(rowIndex)).map((flavor) => (
                <SharedTile
                  key={flavor.id}
                  flavor={flavor}
                  size={tileSize}
                  isForeign={foreignFlavors.has(flavor.id)}
                />
              ))}
            </TierRow>
          ))}
        </View>
        {foreignFlavors.size > 0 && (
          <AppText variant="secondary">
            {t('tierSharing.viewer.customFlavors', { count: foreignFlavors.size })}
          </AppText>
        )}
      </ScrollContent>
      <BottomBar>
        <Button icon="content-copy" label={t('tierSharing.viewer.saveCopy')} onPress={saveCopy} />
      </BottomBar>
      {isLimitShown && <TierListLimitDialog onClose={() => setIsLimitShown(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.xs }, rows: { gap: TIER_GAP } });
