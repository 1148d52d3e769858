import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FlavorPicker } from '../../components/FlavorPicker';
import type { Flavor } from '../../domain/flavor';
import { useFlavorIndex } from '../../store/hooks';

interface FlavorSearchProps {
  onPick: (flavor: Flavor) => void;
  onCreate: (name: string) => void;
}

/** Searches every flavor, and offers to create the one that is missing. */
export function FlavorSearch({ onPick, onCreate }: FlavorSearchProps) {
  const { t } = useTranslation();
  const { flavors } = useFlavorIndex();
  return (
    <FlavorPicker
      flavors={flavors}
      onPick={onPick}
      renderFooter={(query) => (
        <Button
          icon="plus"
          variant="tonal"
          label={t('common.createCustomFlavor')}
          onPress={() => onCreate(query.trim())}
        />
      )}
    />
  );
}
