import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AddToStashButton } from './boxes/AddToStashButton';
import { BoxPicture, BoxStock } from './boxes/BoxSummary';
import { CatalogFallbackScreen } from './CatalogFallback';
import { useBoxEntries } from './use-collection';
import { AppText } from '../../components/AppText';
import { FlavorRow } from '../../components/FlavorRow';
import { BottomBar, Screen, StackHeader } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenFlavor, type ScreenProps } from '../../navigation/routes';
import { RADIUS, SPACING } from '../../theme/tokens';

export function SamplerBoxScreen({ route }: ScreenProps<'SamplerBox'>) {
  const { t } = useTranslation();
  const openFlavor = useOpenFlavor();
  const box = useBoxEntries().find(({ id }) => id === route.params.boxId);
  if (!box) {
    return <CatalogFallbackScreen illustration="box" title={t('collection.boxes.missing')} />;
  }

  return (
    <Screen>
      <StackHeader title={t('collection.boxes.title')} />
      <ScrollView>
        <View style={styles.summary}>
          <View style={styles.picture}>
            <BoxPicture box={box} height={150} />
          </View>
          <View>
            <AppText variant="title" role="heading">
              {box.name}
            </AppText>
            <AppText color="secondaryText">{box.brandName}</AppText>
          </View>
          <BoxStock box={box} />
        </View>
        <SectionHeader title={t('common.flavorCount', { count: box.flavors.length })} />
        {box.flavors.map((flavor) => (
          <FlavorRow key={flavor.id} flavor={flavor} onPress={openFlavor} />
        ))}
      </ScrollView>
      <BottomBar>
        <AddToStashButton box={box} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  picture: { overflow: 'hidden', borderRadius: RADIUS.card },
});
