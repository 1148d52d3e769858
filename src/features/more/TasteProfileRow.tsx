import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../components/Settings';
import { useLeadingTags } from '../../components/use-leading-tags';
import { getTagPreferences } from '../../domain/taste-profile';
import { useAppNavigation } from '../../navigation/routes';
import { useRatedFlavors } from '../../store/use-rated-flavors';

export function TasteProfileRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { liked } = getTagPreferences(useRatedFlavors());
  const { sentence } = useLeadingTags(liked);
  return (
    <SettingsRow
      icon="chart-donut"
      title={t('tasteProfile.title')}
      subtitle={sentence ?? t('tasteProfile.hint')}
      onPress={() => navigation.navigate('TasteProfile')}
    />
  );
}
