import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { DragValues } from './drag-values';
import { TierTile } from '../../../components/TierTile';
import type { Flavor } from '../../../domain/flavor';
import { RADIUS, SHADOWS } from '../../../theme/tokens';

const LIFTED_GROWTH = 0.18;
const LIFTED_ROTATION_DEGREES = 6;

interface DraggedTileProps {
  flavor: Flavor;
  size: number;
  values: DragValues;
}

/** The copy of a tile that follows the finger, above the board and the pool. */
export function DraggedTile({ flavor, size, values: { tileOrigin, elevation } }: DraggedTileProps) {
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: tileOrigin.get().x },
      { translateY: tileOrigin.get().y },
      { scale: 1 + LIFTED_GROWTH * elevation.get() },
      { rotate: `${LIFTED_ROTATION_DEGREES * elevation.get()}deg` },
    ],
  }));
  return (
    <Animated.View testID="dragged-tile" style={[styles.tile, motionStyle]}>
      <TierTile flavor={flavor} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: RADIUS.control - 2,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
});
