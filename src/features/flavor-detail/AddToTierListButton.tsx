import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToTierListSheet } from './AddToTierListSheet';
import { Button } from '../../components/Button';
import { NewTierListDialog } from '../../components/NewTierListDialog';
import type { Flavor } from '../../domain/flavor';
import { useRecords } from '../../store/hooks';

export function AddToTierListButton({ flavor }: { flavor: Flavor }) {
  const { t } = useTranslation();
  const hasTierLists = useRecords((state) => state.tierList.size > 0);
  const [step, setStep] = useState<'create' | 'add' | null>(null);
  const closeStep = () => setStep(null);
  return (
    <>
      <Button
        variant="tonal"
        label={t('flavor.addToTierList')}
        onPress={() => setStep(hasTierLists ? 'add' : 'create')}
      />
      {step === 'create' && (
        <NewTierListDialog onCreate={() => setStep('add')} onClose={closeStep} />
      )}
      {step === 'add' && <AddToTierListSheet flavor={flavor} onClose={closeStep} />}
    </>
  );
}
