import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FlavorImage } from '../../components/FlavorImage';
import { TagIcon } from '../../components/TagPill';
import { Touchable } from '../../components/Touchable';
import { useFlavorSummary } from '../../components/use-flavor-summary';
import { getTagLabel } from '../../domain/flavor';
import type { Recommendation } from '../../domain/recommendations';
import { useLanguage } from '../../i18n/hooks';
import { useOpenFlavor } from '../../navigation/routes';
import { useFlavorIndex } from '../../store/hooks';
import { createStyles } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

const IMAGE_HEIGHT = 104;
const MIN_WIDTH = 172;
/** Leaves the next card visible, which shows that the row scrolls. */
const MAX_WINDOW_FRACTION = 0.75;

/** As wide as its text, so that the lines of neighboring cards stay aligned. */
export function RecommendationCard({ flavor, reasonTagId }: Recommendation) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const openFlavor = useOpenFlavor();
  const { tagsById } = useFlavorIndex();
  const { label } = useFlavorSummary(flavor);
  const { width } = useWindowDimensions();
  const reason = t('charts.reason', { tag: getTagLabel(tagsById, reasonTagId, language) });
  return (
    <Touchable
      label={`${label}, ${reason}`}
      onPress={() => openFlavor(flavor)}
      style={[styles.card, { maxWidth: width * MAX_WINDOW_FRACTION }]}
    >
      <FlavorImage flavor={flavor} size={IMAGE_HEIGHT} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="item" numberOfLines={1}>
          {flavor.name}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {flavor.brandName}
        </AppText>
        <View style={styles.reason}>
          <TagIcon tagId={reasonTagId} size={16} />
          <AppText variant="caption" color="primary" style={styles.reasonText}>
            {reason}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    minWidth: MIN_WIDTH,
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  // Out of the flow, so that only the text determines the card's width.
  image: { position: 'absolute', width: '100%', borderRadius: 0 },
  text: { marginTop: IMAGE_HEIGHT, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  reason: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
  reasonText: { flexShrink: 1 },
}));
