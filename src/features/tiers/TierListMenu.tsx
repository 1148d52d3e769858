import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { TierListLimitDialog } from '../../components/TierListLimitDialog';
import { TierListNameForm } from '../../components/TierListNameForm';
import type { TierList } from '../../domain/records/record-kinds';
import { getCopyName } from '../../domain/tier-list';
import { offerUndo } from '../../store/flavor-actions';
import { useRuntime } from '../../store/hooks';
import { createTierList, deleteTierList, updateTierList } from '../../store/tier-list-actions';

interface TierListMenuProps {
  tierListId: string;
  tierList: TierList;
  /** Adds "Re-sort all". */
  onSortAll?: () => void;
  onDelete?: () => void;
}

/** The button that opens a list's actions. */
export function TierListMenu({ tierListId, tierList, onSortAll, onDelete }: TierListMenuProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'limit' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const { name, scope, rows, extraFlavorIds } = tierList;

  function renameList(newName: string) {
    closeOverlay();
    if (newName === name) return;
    const undoChanges = updateTierList(runtime, tierListId, () => ({ name: newName }));
    offerUndo(runtime, t('tiers.renamed', { name: newName }), undoChanges);
  }

  function duplicateList() {
    const copyName = getCopyName(name, (baseName) => t('tiers.copyName', { name: baseName }));
    const id = createTierList(runtime, { name: copyName, scope, rows, extraFlavorIds });
    if (id === null) return setOverlay('limit');
    closeOverlay();
    const message = t('tiers.duplicated', { name: copyName });
    offerUndo(runtime, message, [{ kind: 'tierList', id, values: null }]);
  }

  function deleteList() {
    closeOverlay();
    onDelete?.();
    offerUndo(runtime, t('tiers.deleted', { name }), deleteTierList(runtime, tierListId));
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('tiers.options', { name })}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <Sheet title={name} onClose={closeOverlay}>
          <OptionRow
            icon="pencil-outline"
            label={t('tiers.rename')}
            onPress={() => setOverlay('rename')}
          />
          {onSortAll && (
            <OptionRow
              icon="sort-variant"
              label={t('tiers.sortAll')}
              onPress={() => {
                closeOverlay();
                onSortAll();
              }}
            />
          )}
          <OptionRow icon="content-copy" label={t('tiers.duplicate')} onPress={duplicateList} />
          <OptionRow
            icon="trash-can-outline"
            label={t('common.delete')}
            isDestructive
            onPress={deleteList}
          />
        </Sheet>
      )}
      {overlay === 'rename' && (
        <Dialog title={t('tiers.rename')} onClose={closeOverlay}>
          <TierListNameForm
            initialName={name}
            submitLabel={t('common.save')}
            autoFocus
            onSubmit={renameList}
            onCancel={closeOverlay}
          />
        </Dialog>
      )}
      {overlay === 'limit' && <TierListLimitDialog onClose={closeOverlay} />}
    </>
  );
}
