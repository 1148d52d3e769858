import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { BarcodeRead } from '../../src/domain/barcode';
import type { Camera, CameraPermission, CameraPreviewProps } from '../../src/services/camera';
import { getOption } from '../options';

const READS_PER_SCAN = 3;

/**
 * To scan, run this in the browser's console:
 * `dispatchEvent(new CustomEvent('scan', { detail: { type: 'ean13', data: '5060517888510' } }))`
 */
function CameraPreview({ isTorchOn, onRead, onMountError }: CameraPreviewProps) {
  useEffect(() => {
    if (getOption('camera') === 'unavailable') onMountError();
  }, [onMountError]);

  useEffect(() => {
    // A camera reports a barcode repeatedly while it is in view.
    function emitReads(event: Event) {
      const { detail } = event as CustomEvent<BarcodeRead>;
      for (let count = 0; count < READS_PER_SCAN; count++) onRead(detail);
    }
    addEventListener('scan', emitReads);
    return () => removeEventListener('scan', emitReads);
  }, [onRead]);

  return (
    <Svg
      testID="camera-preview"
      aria-hidden
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="scene" r="65%">
          <Stop offset="0" stopColor={isTorchOn ? '#C9D3DA' : '#526673'} />
          <Stop offset="1" stopColor="#1B2733" />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#scene)" />
    </Svg>
  );
}

/** The `camera` option is `denied`, `blocked` or `unavailable`. Every request for access succeeds. */
export function createCamera(): Camera {
  const option = getOption('camera');
  let permission: CameraPermission =
    option === 'denied' || option === 'blocked' ? option : 'undetermined';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission !== 'blocked') permission = 'granted';
      return permission;
    },
    openSettings() {
      permission = 'granted';
      // The device stand-in reports this as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    Preview: CameraPreview,
  };
}
