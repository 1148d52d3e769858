import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const BAR_HEIGHT = 8;
/** A shorter bar would be narrower than its rounded ends. */
const MIN_FRACTION = 0.03;

interface BarRowProps {
  name: string;
  value: string;
  /** The text alternative of the whole row. */
  label: string;
  fraction: number;
  color: string;
  leading?: ReactNode;
}

export function BarRow({ name, value, label, fraction, color, leading }: BarRowProps) {
  const colors = useColors();
  const bar = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="badge" color="secondaryText">
            {value}
          </AppText>
        </View>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect {...bar} width="100%" fill={colors.divider} />
          {fraction > 0 && (
            <Rect {...bar} width={`${Math.max(fraction, MIN_FRACTION) * 100}%`} fill={color} />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: { flex: 1, gap: 6 },
  text: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flex: 1 },
});
