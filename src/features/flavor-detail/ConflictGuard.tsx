import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { findBlockingConflict } from '../../domain/flavor-conflicts';
import type { StoredRecord } from '../../domain/records/stored-record';
import { useAppNavigation } from '../../navigation/routes';
import { useRecords } from '../../store/hooks';

interface ConflictGuardProps {
  customFlavorId: string;
  /** The catalog flavor of a merge. */
  targetId?: string;
  onClose: () => void;
  /** The dialog that confirms the deletion or the merge. */
  children: ReactNode;
}

/** Shows `children`, unless the user first has to choose a version of a note or a tier list. */
export function ConflictGuard({ customFlavorId, targetId, onClose, children }: ConflictGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storedRecords = useRecords((state) => state.storedRecords);
  const conflict = findBlockingConflict(storedRecords, customFlavorId, targetId);
  if (!conflict) return children;

  function showVersions({ kind, id }: StoredRecord) {
    onClose();
    if (kind === 'tierList') navigation.push('TierEditor', { tierListId: id });
    // The versions of the custom flavor's own note are on the current screen.
    else if (id !== customFlavorId) navigation.push('FlavorDetail', { flavorId: id });
  }

  return (
    <Dialog
      title={t('customFlavor.conflict.title')}
      message={t(`customFlavor.conflict.${conflict.kind === 'tierList' ? 'list' : 'note'}`)}
      actions={[
        { label: t('customFlavor.conflict.show'), onPress: () => showVersions(conflict) },
        { label: t('common.cancel'), variant: 'text', onPress: onClose },
      ]}
      onClose={onClose}
    />
  );
}
