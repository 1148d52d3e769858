import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { useAppNavigation } from '../navigation/routes';

/** The way out of a screen that is empty for lack of ratings. */
export function FindFlavorButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      icon="magnify"
      label={t('charts.findFlavor')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true })}
    />
  );
}
