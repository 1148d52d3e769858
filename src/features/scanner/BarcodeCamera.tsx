import { useRef } from 'react';

import { parseBarcodeRead, type BarcodeRead } from '../../domain/barcode';
import { useServices } from '../../store/hooks';

interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Keeps the preview running but ignores its reads. */
  isPaused: boolean;
  /** Called at most once per mount, with the 13-digit code. */
  onScan: (code: string) => void;
  onMountError: () => void;
}

/** The camera preview. A single read can be a misread, so a scan is two identical reads in a row. */
export function BarcodeCamera({ isTorchOn, isPaused, onScan, onMountError }: BarcodeCameraProps) {
  const { Preview } = useServices().camera;
  const previousCode = useRef<string | null>(null);
  const hasScanned = useRef(false);

  function handleRead(read: BarcodeRead) {
    if (isPaused || hasScanned.current) return;
    const code = parseBarcodeRead(read);
    if (code !== null && code === previousCode.current) {
      hasScanned.current = true;
      onScan(code);
    }
    previousCode.current = code;
  }

  return <Preview isTorchOn={isTorchOn} onRead={handleRead} onMountError={onMountError} />;
}
