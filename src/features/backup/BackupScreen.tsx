import { useTranslation } from 'react-i18next';

import { BackupContents } from './BackupContents';
import { ImportSheet } from './ImportSheet';
import { useBackupActions } from './use-backup-actions';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsGroup, SettingsRow } from '../../components/Settings';
import { selectBackupRecords } from '../../domain/backup/archive';
import { useRecords } from '../../store/hooks';

export function BackupScreen() {
  const { t } = useTranslation();
  const records = selectBackupRecords(useRecords((state) => state.storedRecords).values());
  const { activeTask, preview, result, ...actions } = useBackupActions();

  const importButton = (
    <Button
      icon="tray-arrow-down"
      variant={records.length > 0 ? 'tonal' : 'primary'}
      label={t('backup.import')}
      isBusy={activeTask === 'import'}
      onPress={actions.pickFile}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('more.backup')} />
      <ScrollContent>
        {records.length === 0 ? (
          <EmptyState
            illustration="backup"
            title={t('backup.emptyHeading')}
            message={t('backup.emptyExplanation')}
          >
            {importButton}
          </EmptyState>
        ) : (
          <>
            <BackupContents records={records} />
            <Button
              icon="export-variant"
              label={t('backup.create')}
              isBusy={activeTask === 'backup'}
              onPress={actions.createBackup}
            />
            {importButton}
            <SettingsGroup>
              <SettingsRow
                icon="table-large"
                title={t('backup.exportCsv')}
                subtitle={t('backup.exportCsvHint')}
                disabled={activeTask === 'csv'}
                onPress={actions.createCsv}
              />
            </SettingsGroup>
          </>
        )}
      </ScrollContent>
      {preview && (
        <ImportSheet
          preview={preview}
          onImport={(options) => actions.confirmImport(preview.backup, options)}
          onClose={actions.closePreview}
        />
      )}
      {result && (
        <Dialog
          {...result}
          onClose={actions.closeResult}
          actions={[{ label: t('common.close'), onPress: actions.closeResult }]}
        />
      )}
    </Screen>
  );
}
