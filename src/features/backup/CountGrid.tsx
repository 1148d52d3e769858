import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { countRecords } from '../../domain/backup/import-plan';
import type { StoredRecord } from '../../domain/records/stored-record';
import { useFormatter } from '../../i18n/hooks';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const COUNT_NAMES = [
  'ratings',
  'notes',
  'wishlist',
  'tierLists',
  'customFlavors',
  'photos',
] as const;

/** What a backup of `records` contains. */
export function CountGrid({
  records,
  photoCount,
}: {
  records: StoredRecord[];
  photoCount: number;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const counts = { ...countRecords(records), photos: photoCount };
  return (
    <Panel style={styles.grid}>
      {COUNT_NAMES.map((name) => {
        const label = t(`backup.count.${name}`, { count: counts[name] });
        const count = formatter.formatNumber(counts[name]);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            style={isLargeText ? styles.row : styles.cell}
          >
            <AppText variant="heading" color={counts[name] > 0 ? 'text' : 'secondaryText'}>
              {count}
            </AppText>
            <AppText variant="caption" color="secondaryText" isCentered>
              {label}
            </AppText>
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  cell: { width: '33.3%', alignItems: 'center' },
  row: {
    width: '100%',
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
});
