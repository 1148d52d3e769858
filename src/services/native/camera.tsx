import { CameraView, Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';
import { Linking, StyleSheet } from 'react-native';

import { BARCODE_TYPES } from '../../domain/barcode';
import type { Camera, CameraPermission, CameraPreviewProps } from '../camera';

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function CameraPreview({ isTorchOn, onRead, onMountError }: CameraPreviewProps) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: [...BARCODE_TYPES] }}
      onBarcodeScanned={onRead}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createCamera(): Camera {
  return {
    getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toCameraPermission),
    requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toCameraPermission),
    openSettings: () => void Linking.openSettings(),
    Preview: CameraPreview,
  };
}
