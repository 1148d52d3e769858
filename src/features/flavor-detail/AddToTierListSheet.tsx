import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FlavorSheetHeader } from '../../components/FlavorSheetHeader';
import { NewTierListDialog } from '../../components/NewTierListDialog';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { TierPicker } from '../../components/TierPicker';
import type { Flavor } from '../../domain/flavor';
import { calculateScore } from '../../domain/rating';
import { getDistinctVersions } from '../../domain/records/merge';
import type { TierList } from '../../domain/records/record-kinds';
import { getTierForScore, type Tier } from '../../domain/tier';
import { useAppNavigation } from '../../navigation/routes';
import { offerUndo } from '../../store/flavor-actions';
import { useFlavorState, useRuntime } from '../../store/hooks';
import { useFieldVersions } from '../../store/sync/use-sync';
import { appendToTier } from '../../store/tier-list-actions';
import { useTierLists } from '../../store/use-tier-lists';
import { SPACING } from '../../theme/tokens';

/** Few enough lists for the tiers and the button to be visible without scrolling. */
const COLLAPSED_LIST_COUNT = 3;

function findTier(tierList: TierList | undefined, flavorId: string): Tier | null {
  return tierList?.rows.find((row) => row.flavorIds.includes(flavorId))?.tier ?? null;
}

export function AddToTierListSheet({ flavor, onClose }: { flavor: Flavor; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const tierLists = useTierLists();
  const score = calculateScore(useFlavorState(flavor.id).rating);
  const [selectedListId, setSelectedListId] = useState(tierLists[0]?.id);
  const [tier, setTier] = useState(score === null ? null : getTierForScore(score));
  const [isExpanded, setIsExpanded] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const selectedList = tierLists.find(({ id }) => id === selectedListId);
  const currentTier = findTier(selectedList, flavor.id);
  const visibleLists = isExpanded ? tierLists : tierLists.slice(0, COLLAPSED_LIST_COUNT);
  // Writing the rows would discard the other device's version before the user has seen it.
  const hasConflict =
    getDistinctVersions(useFieldVersions('tierList', selectedListId ?? '')).length > 1;
  const title = t('flavor.addToTierList');

  function getListLabel(tierList: TierList): string {
    const placedTier = findTier(tierList, flavor.id);
    if (placedTier === null) return tierList.name;
    return `${tierList.name} · ${t('flavor.tier', { tier: placedTier })}`;
  }

  function getSubmitLabel(): string {
    if (tier === null) return t('tiers.add.chooseTier');
    if (tier === currentTier) return t('tiers.add.alreadyPlaced', { tier });
    return t(currentTier === null ? 'tiers.add.submit' : 'tiers.move.toTier', { tier });
  }

  function addFlavor() {
    if (!selectedList || tier === null) return;
    const undoChanges = appendToTier(runtime, selectedList.id, flavor.id, tier);
    runtime.services.device.playHaptic('success');
    offerUndo(runtime, t('tiers.add.done', { tier, name: selectedList.name }), undoChanges);
    onClose();
  }

  function openEditor(tierListId: string) {
    onClose();
    navigation.push('TierEditor', { tierListId });
  }

  return (
    <>
      <Sheet
        title={title}
        header={<FlavorSheetHeader title={title} flavor={flavor} />}
        onClose={onClose}
      >
        <View role="radiogroup" aria-label={t('tiers.add.list')}>
          {visibleLists.map((tierList) => (
            <OptionRow
              key={tierList.id}
              role="radio"
              icon="view-agenda-outline"
              label={getListLabel(tierList)}
              isChecked={tierList.id === selectedListId}
              onPress={() => setSelectedListId(tierList.id)}
            />
          ))}
        </View>
        {visibleLists.length < tierLists.length && (
          <OptionRow
            icon="chevron-down"
            label={t('tiers.add.showAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <OptionRow icon="plus" label={t('tiers.newList')} onPress={() => setIsCreating(true)} />
        {selectedList && hasConflict ? (
          <View style={styles.footer}>
            <AppText color="secondaryText">{t('sync.conflict.listTitle')}</AppText>
            <Button
              label={t('tiers.add.chooseVersion')}
              onPress={() => openEditor(selectedList.id)}
            />
          </View>
        ) : (
          <View style={styles.footer}>
            <TierPicker selectedTier={tier} score={score} onSelect={setTier} />
            <Button
              label={getSubmitLabel()}
              isDisabled={!selectedList || tier === null || tier === currentTier}
              onPress={addFlavor}
            />
          </View>
        )}
      </Sheet>
      {isCreating && (
        <NewTierListDialog
          onCreate={(tierListId) => {
            setSelectedListId(tierListId);
            setIsCreating(false);
          }}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.lg, marginTop: SPACING.sm } });
