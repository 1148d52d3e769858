import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlavorStrip } from '../../components/FlavorStrip';
import { SectionHeader } from '../../components/SectionHeader';
import type { Flavor } from '../../domain/flavor';
import { findSimilarFlavors } from '../../domain/recommendations';
import { useOpenFlavor } from '../../navigation/routes';
import { useFlavorIndex, useRuntime } from '../../store/hooks';

export function SimilarFlavors({ flavor }: { flavor: Flavor }) {
  const { t } = useTranslation();
  const openFlavor = useOpenFlavor();
  const { records } = useRuntime();
  const { flavors } = useFlavorIndex();
  // The states at mount: typing a note must not rank the whole catalog on every keystroke.
  const [states] = useState(() => records.getState().flavorState);
  const similarFlavors = findSimilarFlavors(flavor, flavors, states);
  if (similarFlavors.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('charts.similar')} />
      <FlavorStrip flavors={similarFlavors} onPress={openFlavor} />
    </View>
  );
}
