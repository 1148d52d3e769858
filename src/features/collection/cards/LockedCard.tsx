import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCardGeometry, type CardSize } from './card-layout';
import { CardArtwork } from './CardArtwork';
import { RarityLabel } from './RarityLabel';
import { useGoalText } from './use-goal-text';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/Progress';
import { getCompletion, type CardEntry } from '../../../domain/cards';
import { useFlavor } from '../../../store/hooks';
import { createStyles, useColors } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';

/** A silhouette with the card's rule and progress. The title and the lore stay hidden. */
export function LockedCard({ entry, width, isCompact = false }: CardSize & { entry: CardEntry }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const getGoalText = useGoalText();
  const { card, currentCount, targetCount } = entry;
  const flavor = useFlavor(card.flavorId ?? '');
  const { frameWidth, radius, artworkSize } = getCardGeometry({ width, isCompact });

  return (
    <View style={[styles.card, { width, borderWidth: frameWidth, borderRadius: radius }]}>
      <CardArtwork flavor={flavor} size={artworkSize * (isCompact ? 0.9 : 1)} isSilhouette />
      <View style={styles.lock}>
        <Icon name="lock" size={isCompact ? 13 : 24} color="outline" />
      </View>
      <View style={isCompact ? styles.compactText : styles.text}>
        {!isCompact && (
          <RarityLabel rarity={card.rarity} color={colors.secondaryText} isCompact={false} />
        )}
        <AppText
          variant={isCompact ? 'caption' : 'section'}
          color={isCompact ? 'secondaryText' : 'text'}
          isCentered
          style={isCompact && styles.compactGoal}
        >
          {getGoalText(entry)}
        </AppText>
        <ProgressBar fraction={getCompletion(entry)} />
        {!isCompact && (
          <AppText variant="secondary" isCentered>
            {t('cards.progress', { currentCount, targetCount })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexGrow: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  lock: { position: 'absolute', top: '3%', right: '5%' },
  text: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
  compactText: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: 6,
    paddingBottom: SPACING.sm,
  },
  compactGoal: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
}));
