import type { Flavor } from '../../domain/flavor';

export function CustomFlavorActions(_props: { flavor: Flavor }) {
  return null;
}
