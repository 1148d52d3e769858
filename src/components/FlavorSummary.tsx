import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FlavorImage } from './FlavorImage';
import { useFlavorSummary } from './use-flavor-summary';
import type { Flavor } from '../domain/flavor';
import { SPACING } from '../theme/tokens';

/** A flavor's picture, name and brand. Unlike `FlavorRow`, it is not a control. */
export function FlavorSummary({ flavor }: { flavor: Flavor }) {
  const { subtitle } = useFlavorSummary(flavor);
  return (
    <View accessible style={styles.row}>
      <FlavorImage flavor={flavor} />
      <View style={styles.text}>
        <AppText variant="item">{flavor.name}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
