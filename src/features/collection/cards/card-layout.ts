import { useWindowDimensions } from 'react-native';

import { SPACING } from '../../../theme/tokens';

const MIN_FULL_WIDTH = 220;
const MAX_FULL_WIDTH = 300;

/** Limits the text size setting for a card's title and rarity. */
export const MAX_CAPTION_SCALE = 1.6;

export interface CardSize {
  width: number;
  /** The grid's version: smaller text and no lore. */
  isCompact?: boolean;
}

export function getCardGeometry({ width, isCompact }: CardSize) {
  const frameWidth = isCompact ? 3 : 7;
  const radius = isCompact ? 13 : 22;
  // The narrowest full card is for short screens, where the picture has to make room for the lore.
  const fullArtworkScale = width > MIN_FULL_WIDTH ? 0.92 : 0.76;
  const textPadding = isCompact ? 2 : 14;
  return {
    frameWidth,
    radius,
    innerRadius: radius - frameWidth,
    artworkSize: (width - 2 * frameWidth) * (isCompact ? 1 : fullArtworkScale),
    textPadding,
    textWidth: width - 2 * (frameWidth + textPadding),
  };
}

/** The width of a card shown alone, which leaves room for a heading and a button. */
export function useFullCardWidth(): number {
  const { width, height, fontScale } = useWindowDimensions();
  const preferredWidth = Math.min(Math.max(height * 0.34, MIN_FULL_WIDTH), MAX_FULL_WIDTH);
  return Math.min(preferredWidth * Math.max(fontScale, 1), width - 3 * SPACING.xl);
}
