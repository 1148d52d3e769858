import { offerUndo } from './flavor-actions';
import type { Runtime } from './runtime';
import { trackEvent } from './usage-events';
import { getAssignmentChange, getUnlinkChange } from '../domain/barcode';
import type { Flavor } from '../domain/flavor';

export function assignBarcode(
  runtime: Runtime,
  code: string,
  flavor: Pick<Flavor, 'id' | 'barcodes'>,
): void {
  runtime.records.write([getAssignmentChange(code, flavor, runtime.services.clock.now())]);
  trackEvent(runtime, 'barcode_assigned');
}

export function unlinkBarcode(runtime: Runtime, code: string): void {
  const { records, flavors, services, i18n } = runtime;
  const change = getUnlinkChange(code, flavors.getState().flavors, services.clock.now());
  offerUndo(runtime, i18n.t('scanner.unlinked'), records.write([change]));
}
