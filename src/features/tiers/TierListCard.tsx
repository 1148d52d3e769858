import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { TierListMenu } from './TierListMenu';
import { AppText } from '../../components/AppText';
import { FlavorImage } from '../../components/FlavorImage';
import { TIER_GAP, TIER_LABEL_WIDTH, TierRow } from '../../components/TierRow';
import { Touchable } from '../../components/Touchable';
import { countFlavors, resolveRows, type FlavorRow } from '../../domain/tier-list';
import { useFormatter } from '../../i18n/hooks';
import { useFlavorIndex, useRecords, useServices } from '../../store/hooks';
import type { TierListEntry } from '../../store/use-tier-lists';
import { createStyles } from '../../theme/theme';
import { RADIUS, SHADOWS, SPACING, TOUCH_TARGET } from '../../theme/tokens';

const PREVIEW_ROW_COUNT = 2;
const PREVIEW_TILE_SIZE = 42;
const CARD_PADDING = SPACING.md;
const CARD_BORDER_WIDTH = 1;

/** The part of the window's width that is not available to a preview row's tiles. */
const PREVIEW_INSET =
  2 * (SPACING.lg + CARD_BORDER_WIDTH + CARD_PADDING) + TIER_LABEL_WIDTH + TIER_GAP;

/** One line of tiles. If not all of them fit, the last one counts the rest. */
function PreviewRow({ row: { tier, flavors } }: { row: FlavorRow }) {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { width } = useWindowDimensions();
  const columnCount = Math.floor((width - PREVIEW_INSET) / (PREVIEW_TILE_SIZE + TIER_GAP));
  const visibleCount = flavors.length > columnCount ? columnCount - 1 : flavors.length;
  return (
    <TierRow tier={tier} tileSize={PREVIEW_TILE_SIZE}>
      {flavors.slice(0, visibleCount).map((flavor) => (
        <FlavorImage key={flavor.id} flavor={flavor} size={PREVIEW_TILE_SIZE} style={styles.tile} />
      ))}
      {visibleCount < flavors.length && (
        <View style={[styles.tile, styles.remainder]}>
          <AppText variant="badge" color="secondaryText" maxFontSizeMultiplier={1.2}>
            +{formatNumber(flavors.length - visibleCount)}
          </AppText>
        </View>
      )}
    </TierRow>
  );
}

interface TierListCardProps {
  tierList: TierListEntry;
  onOpen: (tierListId: string) => void;
}

export function TierListCard({ tierList, onOpen }: TierListCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const { flavorsById } = useFlavorIndex();
  const shareLinks = useRecords((state) => state.shareLink);
  const rows = resolveRows(tierList.rows, flavorsById);
  const filledRows = rows.filter((row) => row.flavors.length > 0);
  const previewRows = (filledRows.length > 0 ? filledRows : rows).slice(0, PREVIEW_ROW_COUNT);

  function getStatus(): string {
    const isShared = [...shareLinks.values()].some((link) => link.tierListId === tierList.id);
    if (isShared) return t('tiers.shared');
    const date = formatDate(tierList.updatedAt);
    return t(date === formatDate(clock.now()) ? 'tiers.editedToday' : 'tiers.editedOn', { date });
  }

  const summary = `${t('common.flavorCount', { count: countFlavors(rows) })} · ${getStatus()}`;
  return (
    <View>
      <Touchable
        label={`${tierList.name}, ${summary}`}
        onPress={() => onOpen(tierList.id)}
        style={styles.card}
      >
        <View style={styles.texts}>
          <AppText variant="section" numberOfLines={2}>
            {tierList.name}
          </AppText>
          <AppText variant="secondary">{summary}</AppText>
        </View>
        <View aria-hidden style={styles.preview}>
          {previewRows.map((row) => (
            <PreviewRow key={row.tier} row={row} />
          ))}
        </View>
      </Touchable>
      <View style={styles.menu}>
        <TierListMenu tierListId={tierList.id} tierList={tierList} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    borderWidth: CARD_BORDER_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
    boxShadow: SHADOWS.card,
  },
  texts: { paddingRight: TOUCH_TARGET },
  preview: { gap: TIER_GAP },
  tile: { borderRadius: SPACING.sm },
  remainder: {
    width: PREVIEW_TILE_SIZE,
    height: PREVIEW_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.divider,
  },
  menu: { position: 'absolute', top: 10, right: SPACING.xs },
}));
