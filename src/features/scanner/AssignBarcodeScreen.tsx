import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlavorSearch } from './FlavorSearch';
import { Banner } from '../../components/Banner';
import { BarcodePanel } from '../../components/BarcodePanel';
import { Dialog } from '../../components/Dialog';
import { FlavorSummary } from '../../components/FlavorSummary';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Screen, StackHeader } from '../../components/Screen';
import { useOpenAssignedFlavor } from '../../components/use-open-assigned-flavor';
import { isStoreInternal } from '../../domain/barcode';
import type { Flavor } from '../../domain/flavor';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { assignBarcode } from '../../store/barcode-actions';
import { useCatalogState, useRuntime, useSettings } from '../../store/hooks';
import { useBarcodeFlavor } from '../../store/use-barcode-flavor';
import { SPACING } from '../../theme/tokens';

/** Below this height, as on a small phone with its keyboard open, the code makes room for results. */
const MIN_HEIGHT_WITH_CODE = 320;

interface ConfirmDialogProps {
  code: string;
  flavor: Flavor;
  onClose: () => void;
}

function ConfirmDialog({ code, flavor, onClose }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openAssignedFlavor = useOpenAssignedFlavor();
  const isShared = useSettings().community && !flavor.isCustom && !isStoreInternal(code);

  function confirmAssignment() {
    assignBarcode(runtime, code, flavor);
    onClose();
    openAssignedFlavor(flavor.id, code);
  }

  return (
    <Dialog
      title={t('scanner.confirmTitle')}
      message={t(isShared ? 'scanner.confirmShared' : 'scanner.confirmPrivate')}
      actions={[
        { label: t('scanner.confirm'), onPress: confirmAssignment },
        { label: t('common.cancel'), variant: 'text', onPress: onClose },
      ]}
      onClose={onClose}
    >
      <Panel>
        <FlavorSummary flavor={flavor} />
      </Panel>
    </Dialog>
  );
}

export function AssignBarcodeScreen({ route }: ScreenProps<'AssignBarcode'>) {
  const { code } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { syncedAt } = useCatalogState();
  const currentFlavor = useBarcodeFlavor(code);
  const [pickedFlavor, setPickedFlavor] = useState<Flavor | null>(null);
  const [isCodeVisible, setIsCodeVisible] = useState(true);
  const openForm = (name: string) => navigation.navigate('CustomFlavor', { name, barcode: code });
  const caption = currentFlavor
    ? t('scanner.assignedCaption', { name: currentFlavor.name })
    : t('scanner.unknownCaption');

  return (
    <Screen>
      <StackHeader title={t('scanner.assignTitle')}>
        <IconButton icon="plus" label={t('scanner.newFlavor')} onPress={() => openForm('')} />
      </StackHeader>
      {syncedAt === null && (
        <Banner icon="cloud-off-outline" message={t('catalog.notDownloaded')} />
      )}
      <View
        onLayout={({ nativeEvent }) =>
          setIsCodeVisible(nativeEvent.layout.height >= MIN_HEIGHT_WITH_CODE)
        }
        style={styles.body}
      >
        {isCodeVisible && (
          <View style={styles.code}>
            <BarcodePanel code={code} caption={caption} />
          </View>
        )}
        <FlavorSearch onPick={setPickedFlavor} onCreate={openForm} />
      </View>
      {pickedFlavor && (
        <ConfirmDialog code={code} flavor={pickedFlavor} onClose={() => setPickedFlavor(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  code: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
