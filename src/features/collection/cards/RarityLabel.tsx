import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MAX_CAPTION_SCALE } from './card-layout';
import { AppText } from '../../../components/AppText';
import { RARITY_RANKS, type Rarity } from '../../../domain/cards';

export const SYMBOL_VIEW_BOX = '0 0 24 24';

/** A dot, a diamond, a sparkle and a star. */
export const RARITY_SYMBOLS: Record<Rarity, string> = {
  common: 'M12 4a8 8 0 1 0 0 16a8 8 0 1 0 0-16Z',
  rare: 'M12 1L22 12L12 23L2 12Z',
  epic: 'M12 0Q14 10 24 12Q14 14 12 24Q10 14 0 12Q10 10 12 0Z',
  legendary: 'M12 1L15.2 8.4L23.4 9.2L17.2 14.6L19 22.6L12 18.4L5 22.6L6.8 14.6L.6 9.2L8.8 8.4Z',
};

interface RarityLabelProps {
  rarity: Rarity;
  color: string;
  isCompact: boolean;
}

/** The rarity as a count of symbols and a name, so that it does not depend on color. */
export function RarityLabel({ rarity, color, isCompact }: RarityLabelProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const size = (isCompact ? 8 : 13) * Math.min(fontScale, MAX_CAPTION_SCALE);
  return (
    <View style={styles.label}>
      <View aria-hidden style={styles.symbols}>
        {Array.from({ length: RARITY_RANKS[rarity] }, (_, index) => (
          <Svg key={index} width={size} height={size} viewBox={SYMBOL_VIEW_BOX}>
            <Path d={RARITY_SYMBOLS[rarity]} fill={color} />
          </Svg>
        ))}
      </View>
      <AppText
        variant={isCompact ? 'caption' : 'label'}
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        style={[{ color }, isCompact && styles.compact]}
      >
        {t(`cards.rarity.${rarity}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
  },
  symbols: { flexDirection: 'row' },
  compact: { fontSize: 11 },
});
