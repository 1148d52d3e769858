import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FlavorCard } from '../../components/FlavorCard';
import { SectionHeader } from '../../components/SectionHeader';
import type { Flavor } from '../../domain/flavor';
import { findSimilarFlavors } from '../../domain/recommendations';
import { useOpenFlavor } from '../../navigation/routes';
import { useFlavorIndex, useRuntime } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

const CARD_WIDTH = 128;

export function SimilarFlavors({ flavor }: { flavor: Flavor }) {
  const { t } = useTranslation();
  const openFlavor = useOpenFlavor();
  const { fontScale } = useWindowDimensions();
  const { records } = useRuntime();
  const { flavors } = useFlavorIndex();
  // The states at mount: typing a note must not rank the whole catalog on every keystroke.
  const [states] = useState(() => records.getState().flavorState);
  const similarFlavors = findSimilarFlavors(flavor, flavors, states);
  if (similarFlavors.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('charts.similar')} />
      <FlatList
        horizontal
        data={similarFlavors}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
        renderItem={({ item }) => (
          <FlavorCard
            flavor={item}
            onPress={openFlavor}
            imageHeight={96}
            style={[styles.card, { width: CARD_WIDTH * fontScale }]}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  card: { flexGrow: 1 },
});
