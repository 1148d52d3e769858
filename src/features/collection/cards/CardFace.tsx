import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCardGeometry, type CardSize } from './card-layout';
import { CardArtwork } from './CardArtwork';
import { DiagonalGradient, Glow } from './CardGraphics';
import { CardTitle } from './CardTitle';
import { RarityLabel } from './RarityLabel';
import { AppText } from '../../../components/AppText';
import type { Rarity } from '../../../domain/cards';
import type { Card } from '../../../domain/catalog';
import { useLanguage } from '../../../i18n/hooks';
import { useFlavor } from '../../../store/hooks';
import { CARD_COLORS, RARITY_COLORS } from '../../../theme/card-colors';
import { ColorSchemeContext } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';

interface CardFrameProps extends CardSize {
  rarity: Rarity;
  children: ReactNode;
  /** Drawn over the whole card and clipped to its outline. */
  cover?: ReactNode;
}

/** The rarity's frame around a dark panel. */
export function CardFrame({ rarity, children, cover, ...size }: CardFrameProps) {
  const { frameWidth, radius, innerRadius } = getCardGeometry(size);
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.frame, { width: size.width, borderRadius: radius }]}>
        <DiagonalGradient colors={RARITY_COLORS[rarity].frame} />
        <View style={[styles.panel, { margin: frameWidth, borderRadius: innerRadius }]}>
          {children}
        </View>
        {cover}
      </View>
    </ColorSchemeContext>
  );
}

interface CardFaceProps extends CardSize, Pick<CardFrameProps, 'cover'> {
  card: Card;
}

/** The front of an unlocked card. */
export function CardFace({ card, cover, width, isCompact = false }: CardFaceProps) {
  const language = useLanguage();
  const flavor = useFlavor(card.flavorId ?? '');
  const { accent } = RARITY_COLORS[card.rarity];
  const { artworkSize, textPadding, textWidth } = getCardGeometry({ width, isCompact });

  return (
    <CardFrame rarity={card.rarity} width={width} isCompact={isCompact} cover={cover}>
      <View style={styles.scene}>
        <Glow color={flavor?.color ?? accent} opacity={0.95} radius={92} />
        <Glow color={CARD_COLORS.light} opacity={0.26} radius={110} hasRays />
        <CardArtwork flavor={flavor} size={artworkSize} />
      </View>
      <View
        style={[isCompact ? styles.compactText : styles.text, { paddingHorizontal: textPadding }]}
      >
        <CardTitle title={card.title[language]} width={textWidth} isCompact={isCompact} />
        <RarityLabel rarity={card.rarity} color={accent} isCompact={isCompact} />
        {!isCompact && (
          <AppText isCentered style={styles.lore}>
            {card.lore[language]}
          </AppText>
        )}
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden' },
  panel: { flexGrow: 1, overflow: 'hidden', backgroundColor: CARD_COLORS.panel },
  scene: { backgroundColor: CARD_COLORS.backdrop },
  text: { gap: 2, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  compactText: { flexGrow: 1, justifyContent: 'center', paddingVertical: 6 },
  lore: { marginTop: 6, fontSize: 14, lineHeight: 20 },
});
