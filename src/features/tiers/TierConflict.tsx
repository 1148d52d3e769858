import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { TIER_GAP, TierRow } from '../../components/TierRow';
import { TierTile } from '../../components/TierTile';
import { useAnnouncement } from '../../components/use-announcement';
import { VersionChoice } from '../../components/VersionChoice';
import { getDistinctVersions } from '../../domain/records/merge';
import type { TierList } from '../../domain/records/record-kinds';
import { getDifferingRows } from '../../domain/tier-differences';
import { useFlavorIndex, useRuntime } from '../../store/hooks';
import { useFieldVersions } from '../../store/sync/use-sync';
import { createStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

type Rows = TierList['rows'];

const TILE_SIZE = 58;

function RowsPreview({ rows }: { rows: Rows }) {
  const { t } = useTranslation();
  const { flavorsById } = useFlavorIndex();
  const styles = useStyles();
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

/** A notice, while the list has concurrent versions, that opens them side by side. */
export function TierConflict({ tierListId }: { tierListId: string }) {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const styles = useStyles();
  const versions = getDistinctVersions(useFieldVersions('tierList', tierListId));
  const [isComparing, setIsComparing] = useState(false);
  useAnnouncement(versions.length > 1 ? t('sync.conflict.listTitle') : undefined);
  if (versions.length <= 1) return null;

  const differingRows = getDifferingRows(versions.map((version) => version.value as Rows));

  function keepRows(rows: Rows) {
    setIsComparing(false);
    records.write([{ kind: 'tierList', id: tierListId, values: { rows } }]);
  }

  return (
    <View style={styles.notice}>
      <Icon name="call-split" size={20} color="onWarning" />
      <AppText variant="badge" color="onWarning" maxFontSizeMultiplier={1.5} style={styles.message}>
        {t('sync.conflict.listTitle')}
      </AppText>
      <Button isCompact label={t('sync.conflict.compare')} onPress={() => setIsComparing(true)} />
      {isComparing && (
        <Sheet title={t('sync.conflict.question')} onClose={() => setIsComparing(false)}>
          <View style={styles.choices}>
            <AppText variant="secondary">{t('sync.conflict.differences')}</AppText>
            {versions.map((version, index) => (
              <VersionChoice
                key={version.replicaId}
                version={version}
                onKeep={() => keepRows(version.value as Rows)}
              >
                <RowsPreview rows={differingRows[index] ?? []} />
              </VersionChoice>
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warning,
  },
  message: { flex: 1, minWidth: 120 },
  choices: { gap: SPACING.md },
  rows: { gap: TIER_GAP },
}));
