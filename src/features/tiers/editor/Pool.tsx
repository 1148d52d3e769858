import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddFlavorSheet } from './AddFlavorSheet';
import type { Grid } from './board-geometry';
import type { DragValues } from './drag-values';
import { PoolStrip } from './PoolStrip';
import type { TileActions } from './TileButton';
import type { DragHandlers } from './use-drag-controller';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import type { Flavor } from '../../../domain/flavor';
import { countFlavors, type FlavorRow } from '../../../domain/tier-list';
import { useFlavorSearch } from '../../../store/use-flavor-search';
import { createStyles, useIsLargeText } from '../../../theme/theme';
import { SHADOWS, SPACING } from '../../../theme/tokens';

const CORNER_RADIUS = 20;

interface PoolProps {
  rows: FlavorRow[];
  flavors: Flavor[];
  grid: Grid;
  values: DragValues;
  handlers: DragHandlers;
  actions: TileActions;
  onAutoFill: () => void;
}

/** The panel of unplaced flavors, within reach of the thumb. */
export function Pool({ rows, flavors, grid, values, handlers, actions, onAutoFill }: PoolProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { draggedId, target } = values;
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [addedCount, setAddedCount] = useState(0);
  const results = useFlavorSearch(query, flavors);

  const outlineStyle = useAnimatedStyle(() => ({
    opacity: draggedId.get() !== null && target.get() === null ? 1 : 0,
  }));

  function addFlavor(flavor: Flavor) {
    actions.onMove(flavor.id, null);
    setIsAdding(false);
    setQuery('');
    setAddedCount(addedCount + 1);
  }

  function getEmptyMessage(): string {
    if (flavors.length > 0) return t('tiers.pool.noMatch');
    return t(countFlavors(rows) > 0 ? 'tiers.pool.allPlaced' : 'tiers.pool.noFlavors');
  }

  return (
    <View style={[styles.pool, { paddingBottom: Math.max(bottom, SPACING.md) }]}>
      <View style={styles.line}>
        <AppText variant="section" role="heading" maxFontSizeMultiplier={1.5} style={styles.fill}>
          {t('tiers.pool.title', { flavorCount: flavors.length })}
        </AppText>
        {isLargeText ? (
          <IconButton
            icon="auto-fix"
            color="onPrimaryContainer"
            label={t('tiers.autoFill')}
            disabled={flavors.length === 0}
            onPress={onAutoFill}
            style={styles.tonalButton}
          />
        ) : (
          <Button
            variant="tonal"
            icon="auto-fix"
            isCompact
            label={t('tiers.autoFill')}
            isDisabled={flavors.length === 0}
            onPress={onAutoFill}
          />
        )}
      </View>
      <View style={styles.line}>
        <SearchField
          label={t('tiers.pool.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.fill}
        />
        <IconButton
          icon="plus"
          color="onPrimaryContainer"
          label={t('tiers.pool.add')}
          onPress={() => setIsAdding(true)}
          style={styles.tonalButton}
        />
      </View>
      <PoolStrip
        flavors={results}
        emptyMessage={getEmptyMessage()}
        // The best match and an added flavor come first.
        resetKey={`${addedCount}:${query}`}
        grid={grid}
        values={values}
        handlers={handlers}
        actions={actions}
      />
      <Animated.View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
      {isAdding && (
        <AddFlavorSheet
          listedFlavors={[...flavors, ...rows.flatMap((row) => row.flavors)]}
          onPick={addFlavor}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pool: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.divider}, ${SHADOWS.floating}`,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  fill: { flex: 1 },
  tonalButton: { backgroundColor: colors.primaryContainer },
  outline: {
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
