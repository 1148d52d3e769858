import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FlavorImage } from '../../../components/FlavorImage';
import { ProgressBar } from '../../../components/Progress';
import type { BoxEntry } from '../../../domain/sampler-boxes';
import { SPACING } from '../../../theme/tokens';

const MAX_PICTURE_COUNT = 6;

/** The first flavors of a box, side by side across the full width. */
export function BoxPicture({ box, height }: { box: BoxEntry; height: number }) {
  return (
    <View style={styles.picture}>
      {box.flavors.slice(0, MAX_PICTURE_COUNT).map((flavor) => (
        <FlavorImage key={flavor.id} flavor={flavor} size={height} style={styles.flavor} />
      ))}
    </View>
  );
}

export function BoxStock({ box: { inStockCount, flavors } }: { box: BoxEntry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.stock}>
      <AppText variant="secondary">
        {t('collection.boxes.stock', { inStockCount, totalCount: flavors.length })}
      </AppText>
      <ProgressBar fraction={inStockCount / flavors.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row' },
  flavor: { flex: 1, borderRadius: 0 },
  stock: { flexGrow: 1, minWidth: 110, gap: SPACING.xs },
});
