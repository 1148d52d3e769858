import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/routes';

export function BrowseCatalogButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('collection.browseCatalog')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true })}
    />
  );
}
