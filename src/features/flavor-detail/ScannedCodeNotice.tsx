import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarcodePanel } from '../../components/BarcodePanel';
import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { unlinkBarcode } from '../../store/barcode-actions';
import { useRuntime } from '../../store/hooks';
import { useBarcodeFlavor } from '../../store/use-barcode-flavor';

/**
 * The code that opened this flavor, with the way to correct it. Hidden unless `code` belongs to the
 * screen's flavor: it can be unlinked or reassigned, and a deep link can carry any value.
 */
export function ScannedCodeNotice({ code }: { code: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const { flavorId } = useRoute<ScreenProps<'FlavorDetail'>['route']>().params;
  const flavor = useBarcodeFlavor(code);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const closeSheet = () => setIsCorrecting(false);

  if (flavor?.id !== flavorId) return null;
  return (
    <BarcodePanel code={code} caption={t('scanner.scannedCaption')}>
      <Button
        isCompact
        variant="text"
        label={t('scanner.wrongFlavor')}
        onPress={() => setIsCorrecting(true)}
      />
      {isCorrecting && (
        <Sheet title={t('scanner.wrongFlavor')} onClose={closeSheet}>
          <OptionRow
            icon="swap-horizontal"
            label={t('scanner.reassign')}
            onPress={() => {
              closeSheet();
              navigation.navigate('AssignBarcode', { code });
            }}
          />
          <OptionRow
            icon="link-off"
            isDestructive
            label={t('scanner.unlink')}
            onPress={() => {
              closeSheet();
              unlinkBarcode(runtime, code);
            }}
          />
        </Sheet>
      )}
    </BarcodePanel>
  );
}
