import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { FlavorImage } from './FlavorImage';
import { Touchable } from './Touchable';
import type { Flavor } from '../domain/flavor';
import { SPACING } from '../theme/tokens';

const TILE_SIZE = 72;

interface FlavorStripProps {
  flavors: readonly Flavor[];
  onPress: (flavor: Flavor) => void;
}

/** A horizontally scrolling row of small named tiles, inset by the screen padding. */
export function FlavorStrip({ flavors, onPress }: FlavorStripProps) {
  const size = TILE_SIZE * Math.min(Math.max(useWindowDimensions().fontScale, 1), 1.6);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {flavors.map((flavor) => (
        <Touchable
          key={flavor.id}
          label={`${flavor.name}, ${flavor.brandName}`}
          onPress={() => onPress(flavor)}
          style={[styles.item, { width: size }]}
        >
          <FlavorImage flavor={flavor} size={size} />
          <AppText variant="caption" numberOfLines={1}>
            {flavor.name}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: SPACING.lg },
  item: { gap: SPACING.xs },
});
