import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from './AppText';
import type { Tier } from '../domain/tier';
import { createStyles } from '../theme/theme';
import { RADIUS, TIER_COLORS } from '../theme/tokens';

export const TIER_LABEL_WIDTH = 48;

/** The space between tiles, around them, and between rows. */
export const TIER_GAP = 6;

interface TierRowProps {
  tier: Tier;
  /** The size of the tiles in `children`, which an empty row is as high as. */
  tileSize: number;
  letterStyle?: ComponentProps<typeof Animated.View>['style'];
  children?: ReactNode;
}

/** A tier's colored letter beside its tiles, which wrap. */
export function TierRow({ tier, tileSize, letterStyle, children }: TierRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, { minHeight: tileSize + 2 * TIER_GAP }]}>
      <View style={[styles.label, { backgroundColor: TIER_COLORS[tier] }]}>
        <Animated.View style={letterStyle}>
          <AppText
            role="heading"
            aria-label={t('flavor.tier', { tier })}
            variant="heading"
            color="onAccent"
            maxFontSizeMultiplier={1.5}
            style={styles.letter}
          >
            {tier}
          </AppText>
        </Animated.View>
      </View>
      <View style={styles.tiles}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  label: { width: TIER_LABEL_WIDTH, alignItems: 'center', justifyContent: 'center' },
  letter: { fontWeight: '800' },
  tiles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: TIER_GAP, padding: TIER_GAP },
}));
