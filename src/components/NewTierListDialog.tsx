import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { TierListLimitDialog } from './TierListLimitDialog';
import { TierListNameForm } from './TierListNameForm';
import { TierScopeField } from './TierScopeField';
import type { TierScope } from '../domain/tier-list';
import { useRuntime } from '../store/hooks';
import { canCreateTierList, createTierList } from '../store/tier-list-actions';

interface NewTierListDialogProps {
  /** Called instead of `onClose` when a list is created. */
  onCreate: (tierListId: string) => void;
  onClose: () => void;
}

/** Asks for a new list's name and scope or, when no more lists fit, explains the limit. */
export function NewTierListDialog({ onCreate, onClose }: NewTierListDialogProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isAtLimit, setIsAtLimit] = useState(() => !canCreateTierList(runtime));
  const [scope, setScope] = useState<TierScope>({ type: 'all' });

  function submitName(name: string) {
    const tierListId = createTierList(runtime, { name, scope });
    if (tierListId === null) setIsAtLimit(true);
    else onCreate(tierListId);
  }

  if (isAtLimit) return <TierListLimitDialog onClose={onClose} />;
  return (
    <Dialog title={t('tiers.newList')} onClose={onClose}>
      <TierListNameForm
        initialName={t('tiers.defaultName')}
        submitLabel={t('tiers.create')}
        onSubmit={submitName}
        onCancel={onClose}
      >
        <TierScopeField scope={scope} onChange={setScope} />
      </TierListNameForm>
    </Dialog>
  );
}
