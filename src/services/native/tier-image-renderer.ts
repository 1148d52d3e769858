import type { TierImageRenderer } from '../tier-image-renderer';

export function createTierImageRenderer(): TierImageRenderer {
  return {};
}
