import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createStyles, useColors } from '../theme/theme';
import { RADIUS, type ColorName } from '../theme/tokens';

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: show the numbers as text beside it. */
export function ProgressBar({ fraction, color = 'primary' }: ProgressProps) {
  const colors = useColors();
  const styles = useStyles();
  const width = `${Math.min(fraction, 1) * 100}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && <View style={[styles.fill, { width, backgroundColor: colors[color] }]} />}
    </View>
  );
}

interface ProgressRingProps extends ProgressProps {
  size: number;
  children: ReactNode;
}

export function ProgressRing({ fraction, color = 'primary', size, children }: ProgressRingProps) {
  const colors = useColors();
  const styles = useStyles();
  const strokeWidth = size / 10;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.divider} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[fraction * circumference, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  fill: { height: 8, minWidth: 8, borderRadius: RADIUS.pill },
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
}));
