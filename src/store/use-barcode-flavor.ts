import { useFlavorIndex, useRecords } from './hooks';
import { lookUpBarcode } from '../domain/barcode';

/** The flavor that scanning the 13-digit `code` opens, if any. */
export function useBarcodeFlavor(code: string) {
  const { flavors } = useFlavorIndex();
  const assignments = useRecords((state) => state.barcode);
  return lookUpBarcode([code], flavors, assignments).flavor;
}
