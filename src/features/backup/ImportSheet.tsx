import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountGrid } from './CountGrid';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import type { BackupPreview } from '../../store/backup/import-backup';
import { SPACING } from '../../theme/tokens';

interface ImportSheetProps {
  preview: BackupPreview;
  onImport: (options: { restoresDeleted: boolean }) => void;
  onClose: () => void;
}

export function ImportSheet({ preview, onImport, onClose }: ImportSheetProps) {
  const { t } = useTranslation();
  const [restoresDeleted, setRestoresDeleted] = useState(false);
  const { fileName, backup, deletedCount } = preview;
  return (
    <Sheet title={t('backup.previewTitle')} onClose={onClose}>
      <View style={styles.content}>
        <AppText variant="label" numberOfLines={2}>
          {fileName}
        </AppText>
        <CountGrid records={backup.records} photoCount={backup.photosByFileName.size} />
        <AppText variant="secondary">{t('backup.previewHint')}</AppText>
        {deletedCount > 0 && (
          <OptionRow
            role="checkbox"
            icon="delete-restore"
            label={t('backup.restoreDeleted', { count: deletedCount })}
            isChecked={restoresDeleted}
            onPress={() => setRestoresDeleted(!restoresDeleted)}
          />
        )}
        <Button label={t('backup.confirmImport')} onPress={() => onImport({ restoresDeleted })} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
