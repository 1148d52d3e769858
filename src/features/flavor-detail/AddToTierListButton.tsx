import type { Flavor } from '../../domain/flavor';

export function AddToTierListButton(_props: { flavor: Flavor }) {
  return null;
}
