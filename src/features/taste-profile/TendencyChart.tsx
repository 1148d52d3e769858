import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ProfileSection } from './ProfileSection';
import { AppText } from '../../components/AppText';
import { LEVELS } from '../../domain/rating';
import type { RatedFlavor } from '../../domain/recommendations';
import { calculateTendency, type Tendency } from '../../domain/taste-profile';
import { useFormatter } from '../../i18n/hooks';
import { LEVEL_COLORS } from '../../theme/chart-colors';
import { useColors, useIsLargeText } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

const GAUGE_RADIUS = 50;
const STROKE_WIDTH = 16;
const CENTER = GAUGE_RADIUS + STROKE_WIDTH / 2;
const NEEDLE_LENGTH = 34;
const HUB_RADIUS = 6;
const SEGMENT_GAP = 0.007;

/** The point at `fraction` of the half circle, from its left end. */
function getGaugePoint(fraction: number, radius = GAUGE_RADIUS): string {
  const angle = Math.PI * fraction;
  return `${CENTER - radius * Math.cos(angle)} ${CENTER - radius * Math.sin(angle)}`;
}

/** A segment for each level's share. The needle leans to the side that outweighs the other. */
function Gauge({ counts, totalCount }: Tendency) {
  const colors = useColors();
  const lowEnd = counts.low / totalCount;
  const highStart = 1 - counts.high / totalCount;
  const ranges = { low: [0, lowEnd], right: [lowEnd, highStart], high: [highStart, 1] } as const;
  const needleFraction = 0.5 + (counts.high - counts.low) / totalCount / 2;
  return (
    <Svg width={2 * CENTER} height={CENTER + HUB_RADIUS}>
      {LEVELS.map((level) => {
        const start = ranges[level][0] + SEGMENT_GAP;
        const end = ranges[level][1] - SEGMENT_GAP;
        return (
          start < end && (
            <Path
              key={level}
              d={`M ${getGaugePoint(start)} A ${GAUGE_RADIUS} ${GAUGE_RADIUS} 0 0 1 ${getGaugePoint(end)}`}
              fill="none"
              stroke={LEVEL_COLORS[level]}
              strokeWidth={STROKE_WIDTH}
            />
          )
        );
      })}
      <Path
        d={`M ${CENTER} ${CENTER} L ${getGaugePoint(needleFraction, NEEDLE_LENGTH)}`}
        stroke={colors.text}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={CENTER} cy={CENTER} r={HUB_RADIUS} fill={colors.text} />
    </Svg>
  );
}

interface TendencyChartProps {
  ratedFlavors: RatedFlavor[];
  component: 'sweet' | 'sour';
}

export function TendencyChart({ ratedFlavors, component }: TendencyChartProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isLargeText = useIsLargeText();
  const tendency = calculateTendency(ratedFlavors, component);
  const { counts, totalCount, prevailingLevel } = tendency;
  if (totalCount === 0) return null;

  const title = t(`rating.component.${component}`);
  const countLabels = LEVELS.map(
    (level) => `${t(`rating.choice.${level}`)}: ${formatNumber(counts[level])}`,
  );
  return (
    <ProfileSection
      title={title}
      subtitle={t(
        prevailingLevel ? `tasteProfile.${component}.${prevailingLevel}` : 'tasteProfile.mixed',
      )}
    >
      <View
        accessible
        role="img"
        aria-label={[title, ...countLabels].join(', ')}
        style={[styles.chart, !isLargeText && styles.sideBySide]}
      >
        <Gauge {...tendency} />
        <View style={styles.legend}>
          {LEVELS.map((level) => (
            <View key={level} style={styles.legendRow}>
              <View style={[styles.swatch, { backgroundColor: LEVEL_COLORS[level] }]} />
              <AppText variant="secondary" color="text" style={styles.legendLabel}>
                {t(`rating.choice.${level}`)}
              </AppText>
              <AppText variant="badge">{formatNumber(counts[level])}</AppText>
            </View>
          ))}
        </View>
      </View>
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: 20 },
  sideBySide: { flexDirection: 'row' },
  legend: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 6 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
  legendLabel: { flex: 1 },
});
