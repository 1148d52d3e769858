import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CustomFlavorForm } from './CustomFlavorForm';
import { BarcodePanel } from '../../components/BarcodePanel';
import { EmptyState } from '../../components/EmptyState';
import { Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useOpenAssignedFlavor } from '../../components/use-open-assigned-flavor';
import { normalizeBarcode } from '../../domain/barcode';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { createCustomFlavor, saveCustomFlavor } from '../../store/custom-flavor-actions';
import { useRuntime } from '../../store/hooks';

/** The parameters can come from a deep link's query, so an invalid one is ignored. */
const paramsSchema = z.object({
  flavorId: z.string().nullable().catch(null),
  name: z.string().catch(''),
  barcode: z.string().transform(normalizeBarcode).catch(null),
});

function NewFlavor({ name, barcode }: { name: string; barcode: string | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openAssignedFlavor = useOpenAssignedFlavor();
  const runtime = useRuntime();

  function openNewFlavor(flavorId: string) {
    if (barcode === null) navigation.replace('FlavorDetail', { flavorId });
    else openAssignedFlavor(flavorId, barcode);
  }

  return (
    <CustomFlavorForm
      title={t('customFlavor.newTitle')}
      defaultValues={{ name, brand: '', category: 'energy', tags: [], photos: [] }}
      onSave={(input) => createCustomFlavor(runtime, input, barcode)}
      onSaved={openNewFlavor}
    >
      {barcode !== null && (
        <BarcodePanel code={barcode} caption={t('customFlavor.barcodeCaption')} />
      )}
    </CustomFlavorForm>
  );
}

function EditFlavor({ flavorId }: { flavorId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  // Read once, so that a sync cannot remove the form and its input.
  const [flavor] = useState(() => runtime.records.getState().customFlavor.get(flavorId));

  if (!flavor) {
    return (
      <Screen>
        <StackHeader title={t('customFlavor.editTitle')} />
        <ScrollContent>
          <EmptyState
            illustration="search"
            title={t('flavor.missingTitle')}
            message={t('flavor.missingMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const { name, brand, category, tags, photoFileNames } = flavor;
  const photos = photoFileNames.map((fileName) => ({ fileName, base64: null }));
  return (
    <CustomFlavorForm
      title={t('customFlavor.editTitle')}
      defaultValues={{ name, brand, category, tags, photos }}
      onSave={(input) => saveCustomFlavor(runtime, flavorId, input, flavor).then(() => flavorId)}
      onSaved={() => navigation.goBack()}
    />
  );
}

export function CustomFlavorScreen({ route }: ScreenProps<'CustomFlavor'>) {
  const { flavorId, name, barcode } = paramsSchema.parse(route.params ?? {});
  if (flavorId !== null) return <EditFlavor key={flavorId} flavorId={flavorId} />;
  return <NewFlavor name={name} barcode={barcode} />;
}
