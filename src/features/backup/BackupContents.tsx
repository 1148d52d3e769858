import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountGrid } from './CountGrid';
import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/Illustration';
import { getPhotoFileNames } from '../../domain/backup/archive';
import type { StoredRecord } from '../../domain/records/stored-record';
import { useServices } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

/** Counts only the photos on this device: those of a synced flavor can be on another one. */
function usePhotoCount(records: StoredRecord[]): number {
  const { photos } = useServices();
  const [storedNames, setStoredNames] = useState<string[]>([]);
  useEffect(() => {
    photos.listFileNames().then(setStoredNames, () => setStoredNames([]));
  }, [photos, records]);
  return getPhotoFileNames(records).filter((name) => storedNames.includes(name)).length;
}

/** What a backup that is created now contains. */
export function BackupContents({ records }: { records: StoredRecord[] }) {
  const { t } = useTranslation();
  const photoCount = usePhotoCount(records);
  return (
    <>
      <View style={styles.introduction}>
        <Illustration name="backup" size={72} />
        <AppText variant="heading" role="heading" isCentered>
          {t('backup.heading')}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {t('backup.explanation')}
        </AppText>
      </View>
      <CountGrid records={records} photoCount={photoCount} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
