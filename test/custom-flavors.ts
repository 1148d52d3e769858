import { NOW } from './builders';

export const CUSTOM_ID = 'custom-1';

/** A `RecordChange` that creates the custom flavor Garden Mint. */
export function buildCustomFlavorChange(values = {}, id = CUSTOM_ID) {
  const defaults = { name: 'Garden Mint', brand: 'Homemade', category: 'syrup', createdAt: NOW };
  return { kind: 'customFlavor', id, values: { ...defaults, ...values } };
}

export function buildBarcodeChange(code, flavorId) {
  return { kind: 'barcode', id: code, values: { flavorId, assignedAt: NOW } };
}
