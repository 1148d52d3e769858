import type { ComponentType } from 'react';

import type { BarcodeRead } from '../domain/barcode';

/** The app can ask again after `denied`; only the system settings can change `blocked`. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode is in view. */
  onRead: (read: BarcodeRead) => void;
  onMountError: () => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt, unless the permission is granted or blocked. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): void;
  /** Fills its parent, and holds the camera while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
