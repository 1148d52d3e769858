import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { TIER_GAP, TierRow } from '../../components/TierRow';
import { TierTile } from '../../components/TierTile';
import { VersionChoice } from '../../components/VersionChoice';
import { getDistinctVersions } from '../../domain/records/merge';
import type { TierList } from '../../domain/records/record-kinds';
import type { FieldVersion } from '../../domain/records/stored-record';
import { getDifferingRows } from '../../domain/tier-differences';
import { useFlavorIndex, useRuntime } from '../../store/hooks';
import { useFieldVersions } from '../../store/sync/use-sync';
import { SPACING } from '../../theme/tokens';

type Rows = TierList['rows'];

const TILE_SIZE = 58;

function RowsPreview({ rows }: { rows: Rows }) {
  const { t } = useTranslation();
  const { flavorsById } = useFlavorIndex();
  if (rows.length === 0)
    return <AppText variant="secondary">{t('sync.conflict.unplaced')}</AppText>;
  return (
    <View style={styles.rows}>
      {rows.map(({ tier, flavorIds }) => (
        <TierRow key={tier} tier={tier} tileSize={TILE_SIZE}>
          {flavorIds
            .flatMap((flavorId) => flavorsById.get(flavorId) ?? [])
            .map((flavor) => (
              <View key={flavor.id} accessible role="img" aria-label={flavor.name}>
                <TierTile flavor={flavor} size={TILE_SIZE} />
              </View>
            ))}
        </TierRow>
      ))}
    </View>
  );
}

/** Asks which rows to keep. Closing the sheet postpones the question until the next visit. */
export function TierConflict({ tierListId }: { tierListId: string }) {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const isFocused = useIsFocused();
  const storedVersions = useFieldVersions('tierList', tierListId);
  const [dismissedVersions, setDismissedVersions] = useState<FieldVersion[] | null>(null);
  const versions = getDistinctVersions(storedVersions);
  if (!isFocused || versions.length <= 1 || storedVersions === dismissedVersions) return null;

  const differingRows = getDifferingRows(versions.map((version) => version.value as Rows));
  const keepRows = (rows: Rows) =>
    records.write([{ kind: 'tierList', id: tierListId, values: { rows } }]);

  return (
    <Sheet
      title={t('sync.conflict.listTitle')}
      onClose={() => setDismissedVersions(storedVersions)}
    >
      <View style={styles.choices}>
        <AppText color="secondaryText">
          {t('sync.conflict.question')} {t('sync.conflict.differences')}
        </AppText>
        {versions.map((version, index) => (
          <VersionChoice
            key={version.replicaId}
            version={version}
            onKeep={() => keepRows(version.value as Rows)}
          >
            <RowsPreview rows={differingRows[index] ?? []} />
          </VersionChoice>
        ))}
        <AppText variant="secondary">{t('sync.conflict.postponed')}</AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACING.md }, rows: { gap: TIER_GAP } });
