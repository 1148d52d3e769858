import type { TierImageRenderer } from '../../src/services/tier-image-renderer';

export function createTierImageRenderer(): TierImageRenderer {
  return {};
}
