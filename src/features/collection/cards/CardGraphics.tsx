import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

const RAY_COUNT = 18;

function getRimPoint(index: number): string {
  const angle = (index * Math.PI) / RAY_COUNT;
  return `${(50 + 80 * Math.cos(angle)).toFixed(1)} ${(50 + 80 * Math.sin(angle)).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M50 50L${getRimPoint(2 * index)}L${getRimPoint(2 * index + 1)}Z`,
).join('');

interface LayerProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A decorative drawing in a 100 × 100 coordinate system, stretched over its parent. */
export function Layer({ children, style }: LayerProps) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {children}
      </Svg>
    </View>
  );
}

export function DiagonalGradient({ colors }: { colors: string[] }) {
  const id = useId();
  return (
    <Layer>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${id})`} />
    </Layer>
  );
}

interface GlowProps {
  color: string;
  /** At the center; the light fades to nothing at `radius`. */
  opacity: number;
  /** In percent of the layer's size. */
  radius?: number;
  hasRays?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Light that spreads from the center, evenly or in rays. */
export function Glow({ color, opacity, radius = 50, hasRays = false, style }: GlowProps) {
  const id = useId();
  return (
    <Layer style={style}>
      <Defs>
        <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={50} cy={50} r={radius}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.6} />
          <Stop offset={0.75} stopColor={color} stopOpacity={opacity * 0.17} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={hasRays ? RAYS_PATH : 'M0 0H100V100H0Z'} fill={`url(#${id})`} />
    </Layer>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
