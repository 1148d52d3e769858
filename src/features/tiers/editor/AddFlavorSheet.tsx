import { useTranslation } from 'react-i18next';

import { FlavorPicker } from '../../../components/FlavorPicker';
import { Sheet } from '../../../components/Sheet';
import type { Flavor } from '../../../domain/flavor';
import { useFlavorIndex } from '../../../store/hooks';

interface AddFlavorSheetProps {
  /** The flavors in the rows and the pool, which are not offered. */
  listedFlavors: Flavor[];
  onPick: (flavor: Flavor) => void;
  onClose: () => void;
}

export function AddFlavorSheet({ listedFlavors, onPick, onClose }: AddFlavorSheetProps) {
  const { t } = useTranslation();
  const { flavors } = useFlavorIndex();
  const listedIds = new Set(listedFlavors.map((flavor) => flavor.id));
  return (
    <Sheet title={t('tiers.pool.add')} isFullHeight onClose={onClose}>
      <FlavorPicker flavors={flavors.filter(({ id }) => !listedIds.has(id))} onPick={onPick} />
    </Sheet>
  );
}
