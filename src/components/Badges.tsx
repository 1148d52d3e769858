import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { hasStatus, STATUSES, type Status } from '../domain/flavor-state';
import type { FlavorState } from '../domain/records/record-kinds';
import type { Tier } from '../domain/tier';
import { useFormatter } from '../i18n/hooks';
import { createStyles } from '../theme/theme';
import { RADIUS, SPACING, TIER_COLORS, type ColorName } from '../theme/tokens';

const MAX_BADGE_SCALE = 1.4;

export const STATUS_ICONS: Record<Status, { on: IconName; off: IconName; color: ColorName }> = {
  tried: { on: 'check-circle', off: 'check-circle-outline', color: 'success' },
  wishlist: { on: 'bookmark', off: 'bookmark-outline', color: 'primary' },
  inStock: { on: 'fridge', off: 'fridge-outline', color: 'secondaryText' },
  favorite: { on: 'heart', off: 'heart-outline', color: 'favorite' },
};

export function StatusIcons({ state }: { state: FlavorState }) {
  const styles = useStyles();
  const statuses = STATUSES.filter((status) => hasStatus(state, status));
  if (statuses.length === 0) return null;
  return (
    <View style={styles.icons}>
      {statuses.map((status) => (
        <Icon
          key={status}
          name={STATUS_ICONS[status].on}
          color={STATUS_ICONS[status].color}
          size={17}
        />
      ))}
    </View>
  );
}

export function ScoreBadge({ score }: { score: number }) {
  const { formatScore } = useFormatter();
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles.score]}>
      <Icon name="star" size={15} color="onAccent" />
      <AppText variant="badge" color="onAccent" maxFontSizeMultiplier={MAX_BADGE_SCALE}>
        {formatScore(score)}
      </AppText>
    </View>
  );
}

export function TierBadge({ tier }: { tier: Tier }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: TIER_COLORS[tier] }]}>
      <AppText variant="badge" color="onAccent" maxFontSizeMultiplier={MAX_BADGE_SCALE}>
        {t('flavor.tier', { tier })}
      </AppText>
    </View>
  );
}

export function LabelBadge({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles.label]}>
      <AppText variant="caption" color="onInverseSurface" maxFontSizeMultiplier={MAX_BADGE_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  icons: { flexDirection: 'row', gap: 2 },
  badge: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  score: { paddingLeft: 6, backgroundColor: colors.score },
  label: { backgroundColor: colors.inverseSurface },
}));
