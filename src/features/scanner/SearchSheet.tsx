import { useTranslation } from 'react-i18next';

import { FlavorSearch } from './FlavorSearch';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation, useOpenFlavor } from '../../navigation/routes';

export function SearchSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openFlavor = useOpenFlavor();
  return (
    <Sheet isFullHeight title={t('scanner.searchTitle')} onClose={onClose}>
      <FlavorSearch
        onPick={(flavor) => {
          onClose();
          openFlavor(flavor);
        }}
        onCreate={(name) => {
          onClose();
          navigation.navigate('CustomFlavor', { name });
        }}
      />
    </Sheet>
  );
}
