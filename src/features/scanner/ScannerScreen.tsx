import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarcodeCamera } from './BarcodeCamera';
import { CameraFailure, PermissionExplanation } from './CameraStates';
import { ManualEntryBar, ScannerHeader } from './ScannerControls';
import { SearchSheet } from './SearchSheet';
import { TypeCodeDialog } from './TypeCodeDialog';
import { useCameraPermission } from './use-camera-permission';
import { Viewfinder } from './Viewfinder';
import { lookUpBarcode, type CandidateCodes } from '../../domain/barcode';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../store/hooks';
import { trackEvent } from '../../store/usage-events';
import { ColorSchemeContext } from '../../theme/theme';
import { COLORS } from '../../theme/tokens';

/** Opens the flavor of a code, or Assign Barcode if it has none. */
function useOpenBarcode() {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  return (codes: CandidateCodes) => {
    const { flavors } = runtime.flavors.getState();
    const { code, flavor } = lookUpBarcode(codes, flavors, runtime.records.getState().barcode);
    runtime.services.device.playHaptic('success');
    trackEvent(runtime, 'barcode_scanned');
    if (flavor) navigation.navigate('FlavorDetail', { flavorId: flavor.id, scannedCode: code });
    else navigation.navigate('AssignBarcode', { code });
  };
}

export function ScannerScreen() {
  const isFocused = useIsFocused();
  const openBarcode = useOpenBarcode();
  const { permission, requestPermission } = useCameraPermission();
  const [hasMountFailed, setHasMountFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [overlay, setOverlay] = useState<'typeCode' | 'search' | null>(null);
  const isCameraAvailable = permission === 'granted' && !hasMountFailed;
  const closeOverlay = () => setOverlay(null);

  function renderBody() {
    if (permission === 'loading' || isCameraAvailable) return <Viewfinder />;
    if (permission === 'granted') return <CameraFailure onRetry={() => setHasMountFailed(false)} />;
    return (
      <PermissionExplanation canAskAgain={permission !== 'blocked'} onAsk={requestPermission} />
    );
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && isCameraAvailable && (
        <BarcodeCamera
          isTorchOn={isTorchOn}
          isPaused={overlay !== null}
          onScan={(code) => openBarcode([code])}
          onMountError={() => setHasMountFailed(true)}
        />
      )}
      <ColorSchemeContext value="dark">
        <ScannerHeader
          hasTorch={isCameraAvailable}
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
        />
        {renderBody()}
        <ManualEntryBar
          onTypeCode={() => setOverlay('typeCode')}
          onSearch={() => setOverlay('search')}
        />
      </ColorSchemeContext>
      {overlay === 'typeCode' && (
        <TypeCodeDialog
          onSubmit={(codes) => {
            closeOverlay();
            openBarcode(codes);
          }}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'search' && <SearchSheet onClose={closeOverlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.dark.background },
});
