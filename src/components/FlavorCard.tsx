import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { LabelBadge, ScoreBadge, StatusIcons } from './Badges';
import { FlavorImage } from './FlavorImage';
import { Touchable } from './Touchable';
import { useFlavorSummary } from './use-flavor-summary';
import type { Flavor } from '../domain/flavor';
import { createStyles } from '../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../theme/tokens';

interface FlavorCardProps {
  flavor: Flavor;
  onPress: (flavor: Flavor) => void;
  imageHeight?: number;
  style?: StyleProp<ViewStyle>;
}

export const FlavorCard = memo(function FlavorCard({
  flavor,
  onPress,
  imageHeight = 132,
  style,
}: FlavorCardProps) {
  const styles = useStyles();
  const { state, score, marker, label } = useFlavorSummary(flavor);
  return (
    <Touchable label={label} onPress={() => onPress(flavor)} style={[styles.card, style]}>
      <FlavorImage flavor={flavor} size={imageHeight} style={styles.image} />
      {(marker !== null || score !== null) && (
        <View style={styles.badges}>
          {score !== null && <ScoreBadge score={score} />}
          {marker !== null && (
            <View style={styles.marker}>
              <LabelBadge label={marker} />
            </View>
          )}
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="item" numberOfLines={2}>
          {flavor.name}
        </AppText>
        <View style={styles.brandLine}>
          <AppText variant="secondary" numberOfLines={1} style={styles.brand}>
            {flavor.brandName}
          </AppText>
          <StatusIcons state={state} />
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
    boxShadow: SHADOWS.card,
  },
  image: { width: '100%', borderRadius: 0 },
  badges: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
  marker: { marginRight: 'auto' },
  text: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  brandLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  brand: { flex: 1 },
}));
