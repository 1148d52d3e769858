import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TierTile } from '../../../components/TierTile';
import { Touchable } from '../../../components/Touchable';
import type { Flavor } from '../../../domain/flavor';
import { calculateScore } from '../../../domain/rating';
import { useFormatter } from '../../../i18n/hooks';
import { useOpenFlavor } from '../../../navigation/routes';
import { useFlavorState } from '../../../store/hooks';
import { createStyles } from '../../../theme/theme';
import { RADIUS } from '../../../theme/tokens';

interface SharedTileProps {
  flavor: Flavor;
  size: number;
  /** Another user's custom flavor has no detail screen to open. */
  isForeign: boolean;
}

/** A flavor of a shared list, with the user's own score. */
export function SharedTile({ flavor, size, isForeign }: SharedTileProps) {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const styles = useStyles();
  const openFlavor = useOpenFlavor();
  const score = calculateScore(useFlavorState(flavor.id).rating);
  const scoreLabel = score !== null && t('flavor.scoreLabel', { score: formatScore(score) });
  const label = [flavor.name, flavor.brandName, scoreLabel].filter(Boolean).join(', ');

  const tile = (
    <TierTile flavor={flavor} size={size}>
      {score !== null && (
        <View style={styles.badge}>
          <Icon name="star" size={10} color="onAccent" />
          <AppText
            variant="badge"
            color="onAccent"
            maxFontSizeMultiplier={1.3}
            style={styles.score}
          >
            {formatScore(score)}
          </AppText>
        </View>
      )}
    </TierTile>
  );

  return isForeign ? (
    <View accessible role="img" aria-label={label}>
      {tile}
    </View>
  ) : (
    <Touchable label={label} onPress={() => openFlavor(flavor)}>
      {tile}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 3,
    paddingRight: 4,
    borderBottomLeftRadius: RADIUS.control / 2,
    backgroundColor: colors.score,
  },
  score: { fontSize: 11, lineHeight: 15 },
}));
