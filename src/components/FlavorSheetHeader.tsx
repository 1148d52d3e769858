import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FlavorImage } from './FlavorImage';
import type { Flavor } from '../domain/flavor';
import { SPACING } from '../theme/tokens';

/** The `header` of a sheet that acts on one flavor. */
export function FlavorSheetHeader({ title, flavor }: { title: string; flavor: Flavor }) {
  return (
    <View style={styles.header}>
      <FlavorImage flavor={flavor} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color="secondaryText">
          {[flavor.name, flavor.brandName].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
