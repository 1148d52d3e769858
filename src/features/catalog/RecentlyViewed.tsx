import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FlavorStrip } from '../../components/FlavorStrip';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenFlavor } from '../../navigation/routes';
import { useDeviceValue, useFlavorIndex } from '../../store/hooks';
import { RECENTLY_VIEWED } from '../../store/preferences';

export function RecentlyViewed() {
  const { t } = useTranslation();
  const openFlavor = useOpenFlavor();
  const { flavorsById } = useFlavorIndex();
  const [flavorIds, setFlavorIds] = useDeviceValue(RECENTLY_VIEWED);
  const flavors = flavorIds.flatMap((id) => flavorsById.get(id) ?? []);
  if (flavors.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('catalog.recentlyViewed')}>
        <Button
          variant="text"
          isCompact
          label={t('common.clear')}
          accessibilityLabel={t('catalog.clearRecentlyViewed')}
          onPress={() => setFlavorIds([])}
        />
      </SectionHeader>
      <FlavorStrip flavors={flavors} onPress={openFlavor} />
    </View>
  );
}
