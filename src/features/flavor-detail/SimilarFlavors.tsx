import type { Flavor } from '../../domain/flavor';

export function SimilarFlavors(_props: { flavor: Flavor }) {
  return null;
}
