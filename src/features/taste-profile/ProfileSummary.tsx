import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { TagBubble, useTagColor } from './TagBubble';
import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/Illustration';
import { useLeadingTags } from '../../components/use-leading-tags';
import type { TagPreference } from '../../domain/taste-profile';
import { createStyles, useIsLargeText, useScheme } from '../../theme/theme';
import { getTileColor, RADIUS, SHADOWS, SPACING } from '../../theme/tokens';

const BUBBLE_CENTER_Y = 76;
const HALO_RADII = [78, 122, 172, 228];

/** From left to right: second, first and third, as on a podium. */
const PODIUM = [
  { index: 1, size: 66 },
  { index: 0, size: 96 },
  { index: 2, size: 66 },
];

interface ProfileSummaryProps {
  likedTags: TagPreference[];
  figures: { label: string; value: string }[];
}

export function ProfileSummary({ likedTags, figures }: ProfileSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { tagIds, sentence } = useLeadingTags(likedTags);
  const color = useTagColor(tagIds[0]);
  const backgroundColor = getTileColor(color, useScheme());
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          {HALO_RADII.map((radius) => (
            <Circle
              key={radius}
              cx="50%"
              cy={BUBBLE_CENTER_Y}
              r={radius}
              fill={color}
              opacity={0.07}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.podium}>
        {tagIds.length === 0 && <Illustration name="drink" size={88} />}
        {PODIUM.map(({ index, size }) => {
          const tagId = tagIds[index];
          return (
            tagId && (
              <View key={tagId} style={styles.bubble}>
                <TagBubble tagId={tagId} size={size} />
              </View>
            )
          );
        })}
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {sentence ?? t('tasteProfile.noLeaders')}
      </AppText>
      <View style={[styles.figures, !isLargeText && styles.figureRow]}>
        {figures.map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}: ${value}`}
            style={[styles.figure, !isLargeText && styles.column]}
          >
            <AppText variant="title">{value}</AppText>
            <AppText variant="caption" color="secondaryText" isCentered>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.md, overflow: 'hidden', borderRadius: RADIUS.sheet },
  podium: {
    height: 112,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  bubble: {
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raised,
    boxShadow: SHADOWS.card,
  },
  figures: {
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
  },
  figureRow: { flexDirection: 'row' },
  figure: { alignItems: 'center' },
  column: { flex: 1 },
}));
