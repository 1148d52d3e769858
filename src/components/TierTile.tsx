import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FlavorImage } from './FlavorImage';
import { COLORS, RADIUS } from '../theme/tokens';

export const TIER_TILE_SIZE = 66;

interface TierTileProps {
  flavor: ComponentProps<typeof FlavorImage>['flavor'];
  size: number;
  /** Drawn over the picture, such as a score badge. */
  children?: ReactNode;
}

/** A square picture with the flavor's name. The surrounding element has the accessibility label. */
export function TierTile({ flavor, size, children }: TierTileProps) {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <FlavorImage flavor={flavor} size={size} style={styles.image} />
      <AppText numberOfLines={1} maxFontSizeMultiplier={1.3} isCentered style={styles.name}>
        {flavor.name}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: RADIUS.control - 2, pointerEvents: 'none' },
  image: { paddingBottom: 8, borderRadius: 0 },
  name: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 2,
    fontSize: 10,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: -0.2,
    color: COLORS.light.onInverseSurface,
    backgroundColor: COLORS.dark.backdrop,
  },
});
