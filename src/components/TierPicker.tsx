import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { getTierForScore, TIERS, type Tier } from '../domain/tier';
import { useFormatter } from '../i18n/hooks';
import { createStyles } from '../theme/theme';
import { RADIUS, SPACING, TIER_COLORS } from '../theme/tokens';

interface TierPickerProps {
  selectedTier: Tier | null;
  /** The flavor's score, whose tier is marked as the suggestion. */
  score: number | null;
  onSelect: (tier: Tier) => void;
}

export function TierPicker({ selectedTier, score, onSelect }: TierPickerProps) {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const styles = useStyles();
  const suggestedTier = score === null ? null : getTierForScore(score);
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('tiers.tier')} style={styles.options}>
        {TIERS.map((tier) => (
          <Touchable
            key={tier}
            role="radio"
            aria-checked={tier === selectedTier}
            label={t(tier === suggestedTier ? 'tiers.suggestedTier' : 'flavor.tier', { tier })}
            onPress={() => onSelect(tier)}
            style={[styles.option, tier === selectedTier && styles.selected]}
          >
            <View style={[styles.swatch, { backgroundColor: TIER_COLORS[tier] }]}>
              <AppText variant="heading" color="onAccent" maxFontSizeMultiplier={1.5}>
                {tier}
              </AppText>
              {tier === suggestedTier && <Icon name="star" size={14} color="onAccent" />}
            </View>
          </Touchable>
        ))}
      </View>
      {score !== null && (
        <View style={styles.suggestion}>
          <Icon name="star" size={14} color="secondaryText" />
          <AppText variant="secondary" style={styles.suggestionText}>
            {t('tiers.suggestion', { score: formatScore(score), tier: getTierForScore(score) })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  picker: { gap: SPACING.xs },
  options: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  option: {
    flex: 1,
    padding: 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  swatch: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  suggestion: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  suggestionText: { flex: 1 },
}));
