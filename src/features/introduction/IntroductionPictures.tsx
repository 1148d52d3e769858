import { Image } from 'expo-image';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import bottle from '../../../assets/introduction/bottle.webp';
import can from '../../../assets/introduction/can.webp';
import tub from '../../../assets/introduction/tub.webp';
import { AppText } from '../../components/AppText';
import { ScoreBadge } from '../../components/Badges';
import { Illustration } from '../../components/Illustration';
import { createStyles, useScheme } from '../../theme/theme';
import { getTileColor, RADIUS, SHADOWS, SPACING, TIER_COLORS } from '../../theme/tokens';

const DRINKS = {
  can: { source: can, color: '#FFB020' },
  tub: { source: tub, color: '#1E88E5' },
  bottle: { source: bottle, color: '#7CB342' },
};

const EXAMPLE_ROWS = [
  { tier: 'S', drinks: ['can', 'tub'] },
  { tier: 'A', drinks: ['bottle'] },
  { tier: 'B', drinks: [] },
] as const;

function DrinkTile({ drink, style }: { drink: keyof typeof DRINKS; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { source, color } = DRINKS[drink];
  return (
    <View style={[{ backgroundColor: getTileColor(color, useScheme()) }, style]}>
      <Image source={source} contentFit="contain" style={styles.fill} />
    </View>
  );
}

export function RatingPicture() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.fan}>
      <DrinkTile drink="tub" style={[styles.card, styles.leftCard]} />
      <DrinkTile drink="bottle" style={[styles.card, styles.rightCard]} />
      <View>
        <DrinkTile drink="can" style={[styles.card, styles.frontCard]} />
        <View style={styles.score}>
          <ScoreBadge score={9} />
        </View>
      </View>
    </View>
  );
}

export function TierPicture() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tiers}>
      {EXAMPLE_ROWS.map(({ tier, drinks }) => (
        <View key={tier} style={styles.tierRow}>
          <View style={[styles.tierLetter, { backgroundColor: TIER_COLORS[tier] }]}>
            <AppText variant="heading" color="onAccent" allowFontScaling={false}>
              {tier}
            </AppText>
          </View>
          {drinks.map((drink) => (
            <DrinkTile key={drink} drink={drink} style={styles.tierTile} />
          ))}
        </View>
      ))}
      <View style={styles.trophy}>
        <Illustration name="trophy" size={104} />
      </View>
    </View>
  );
}

export function PrivacyPicture() {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Illustration name="lock" size={88} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  fan: { width: 280, height: 240, alignItems: 'center', justifyContent: 'center' },
  card: { width: 140, height: 184, borderRadius: 20, boxShadow: SHADOWS.card },
  leftCard: { position: 'absolute', left: -22, bottom: 8, transform: [{ rotate: '-11deg' }] },
  rightCard: { position: 'absolute', right: -22, bottom: 8, transform: [{ rotate: '11deg' }] },
  frontCard: { width: 176, height: 228, boxShadow: SHADOWS.floating },
  score: { position: 'absolute', top: 10, right: 10 },
  tiers: { width: 272, height: 240, justifyContent: 'center', gap: 6 },
  tierRow: {
    height: 74,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  tierLetter: { width: 52, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  tierTile: { width: 64, height: 64, borderRadius: RADIUS.control },
  trophy: { position: 'absolute', right: 0, bottom: SPACING.md, transform: [{ rotate: '10deg' }] },
  circle: { padding: 32, borderRadius: RADIUS.pill, backgroundColor: colors.primaryContainer },
}));
