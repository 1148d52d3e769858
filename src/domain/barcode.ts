import type { Flavor } from './flavor';
import type { RecordChange } from './records/stored-record';

export const BARCODE_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;

/** One result of the camera. iOS reports UPC-A as type `ean13` with 12 digits. */
export interface BarcodeRead {
  type: string;
  data: string;
}

/** The user's own assignments by 13-digit code. A null `flavorId` unlinks the code. */
export type BarcodeAssignments = ReadonlyMap<string, { flavorId: string | null }>;

/** The 13-digit codes that one input can mean, the most likely first. */
export type CandidateCodes = readonly [string, ...string[]];

export type TypingError = 'length' | 'checkDigit';

export interface BarcodeLookup {
  code: string;
  flavor: Flavor | undefined;
}

const CODE_LENGTH = 13;
const PRINTED_CODE = /^(\d{8}|\d{12,13})$/;
const UPC_E_CODE = /^[01]\d{7}$/;
/** GS1 prefixes 020-029, 040-049 and 200-299, and EAN-8 codes that start with 0 or 2. */
const STORE_INTERNAL_CODE = /^(02|04|2|00000[02])/;

/** Whether the 13-digit `code` is one that stores assign themselves, so that it names no product. */
export function isStoreInternal(code: string): boolean {
  return STORE_INTERNAL_CODE.test(code);
}

/** The 13-digit form of an EAN-13, EAN-8 or UPC-A code; null if its length or check digit is wrong. */
export function normalizeBarcode(digits: string): string | null {
  if (!PRINTED_CODE.test(digits)) return null;
  const code = digits.padStart(CODE_LENGTH, '0');
  const checksum = [...code].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return checksum % 10 === 0 ? code : null;
}

/** Restores the zeros that UPC-E omits from UPC-A. The seventh digit says where they belong. */
function expandUpcE(digits: string): string {
  const mode = Number(digits.charAt(6));
  const checkDigit = digits.charAt(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4)
    return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

function normalizeUpcE(digits: string): string | null {
  return UPC_E_CODE.test(digits) ? normalizeBarcode(expandUpcE(digits)) : null;
}

/**
 * The 13-digit code of a camera read, or null if it is invalid. Most UPC-E codes also pass the
 * EAN-8 check, so the reported type decides.
 */
export function parseBarcodeRead({ type, data }: BarcodeRead): string | null {
  return type === 'upc_e' ? normalizeUpcE(data) : normalizeBarcode(data);
}

/**
 * The 13-digit codes that typed `text` can mean. Eight digits can be valid both as UPC-E and as
 * EAN-8; UPC-E is first, because an EAN-8 code that starts with 0 is store-internal.
 */
export function parseTypedBarcode(
  text: string,
): { codes: CandidateCodes } | { error: TypingError } {
  const digits = text.replace(/[\s-]/g, '');
  if (!PRINTED_CODE.test(digits)) return { error: 'length' };
  const [code, ...otherCodes] = [normalizeUpcE(digits), normalizeBarcode(digits)].filter(
    (candidate) => candidate !== null,
  );
  return code === undefined ? { error: 'checkDigit' } : { codes: [code, ...otherCodes] };
}

/** The digits of a 13-digit `code` without its padding, grouped as under the printed bars. */
export function formatBarcode(code: string): string {
  if (code.startsWith('00000')) return `${code.slice(5, 9)} ${code.slice(9)}`;
  if (code.startsWith('0')) {
    return `${code.slice(1, 2)} ${code.slice(2, 7)} ${code.slice(7, 12)} ${code.slice(12)}`;
  }
  return `${code.slice(0, 1)} ${code.slice(1, 7)} ${code.slice(7)}`;
}

function findCatalogFlavor(code: string, flavors: readonly Flavor[]): Flavor | undefined {
  return flavors.find((flavor) => flavor.barcodes.includes(code));
}

/** The first of `codes` that has a flavor, or else the first code. Assignments override the catalog. */
export function lookUpBarcode(
  codes: CandidateCodes,
  flavors: readonly Flavor[],
  assignments: BarcodeAssignments,
): BarcodeLookup {
  for (const code of codes) {
    const assignment = assignments.get(code);
    const flavor = assignment
      ? flavors.find(({ id }) => id === assignment.flavorId)
      : findCatalogFlavor(code, flavors);
    if (flavor) return { code, flavor };
  }
  return { code: codes[0], flavor: undefined };
}

export function getAssignedCodes(flavorId: string, assignments: BarcodeAssignments): string[] {
  return [...assignments.keys()].filter((code) => assignments.get(code)?.flavorId === flavorId);
}

/** Links `code` to `flavor`. If the catalog already does, the change only removes an override. */
export function getAssignmentChange(
  code: string,
  flavor: Pick<Flavor, 'id' | 'barcodes'>,
  now: number,
): RecordChange {
  const values = flavor.barcodes.includes(code) ? null : { flavorId: flavor.id, assignedAt: now };
  return { kind: 'barcode', id: code, values };
}

/** Makes `code` unknown. Only a catalog code needs an override, which would hide later additions. */
export function getUnlinkChange(
  code: string,
  flavors: readonly Flavor[],
  now: number,
): RecordChange {
  const values = findCatalogFlavor(code, flavors) ? { flavorId: null, assignedAt: now } : null;
  return { kind: 'barcode', id: code, values };
}
