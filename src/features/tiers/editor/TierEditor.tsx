import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { Board } from './Board';
import { createEditorStore, getUndoableEdit } from './editor-store';
import { MoveSheet } from './MoveSheet';
import { IconButton } from '../../../components/IconButton';
import { Screen, StackHeader } from '../../../components/Screen';
import type { Flavor } from '../../../domain/flavor';
import type { TierList } from '../../../domain/records/record-kinds';
import { TIERS } from '../../../domain/tier';
import {
  END_INDEX,
  getPoolFlavors,
  resolveRows,
  type TierPosition,
} from '../../../domain/tier-list';
import { useAppNavigation } from '../../../navigation/routes';
import { useFlavorIndex, useFlavorStates, useRuntime } from '../../../store/hooks';
import { ShareButton } from '../sharing/ShareButton';
import { TierConflict } from '../TierConflict';
import { TierListMenu } from '../TierListMenu';

export function TierEditor({ tierListId, tierList }: { tierListId: string; tierList: TierList }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const { toasts, services } = runtime;
  const { flavorsById } = useFlavorIndex();
  const states = useFlavorStates();
  const [editor] = useState(() => createEditorStore(runtime, tierListId));
  const { edits } = useStore(editor);
  const [selectedFlavor, setSelectedFlavor] = useState<Flavor | null>(null);
  const rows = resolveRows(tierList.rows, flavorsById);
  const accessibilityActions = TIERS.map((tier) => ({
    name: tier,
    label: t('tiers.move.toTier', { tier }),
  }));

  const describePosition = (position: TierPosition | null) => {
    if (position === null) return t('tiers.pool.location');
    if (position.index === END_INDEX) return t('flavor.tier', { tier: position.tier });
    return t('tiers.location', { tier: position.tier, position: position.index + 1 });
  };

  const moveFlavor = (flavorId: string, position: TierPosition | null) => {
    if (!editor.moveFlavor(flavorId, position)) return;
    services.device.playHaptic('impact');
    const announcement = `${flavorsById.get(flavorId)?.name}: ${describePosition(position)}`;
    AccessibilityInfo.announceForAccessibility(announcement);
  };

  const undoEdit = () => {
    editor.undoEdit();
    AccessibilityInfo.announceForAccessibility(t('tiers.undone'));
  };

  const autoFillRows = () => {
    const hasChanged = editor.autoFillRows();
    if (hasChanged) services.device.playHaptic('success');
    toasts.show({ message: t(hasChanged ? 'tiers.autoFilled' : 'tiers.nothingToAutoFill') });
  };

  const sortRows = () => {
    toasts.show({ message: t(editor.sortRows() ? 'tiers.sorted' : 'tiers.alreadySorted') });
  };

  return (
    <Screen>
      <StackHeader title={tierList.name}>
        <IconButton
          icon="undo"
          label={t('tiers.undoMove')}
          disabled={getUndoableEdit(edits, tierList) === null}
          onPress={undoEdit}
        />
        <ShareButton tierListId={tierListId} />
        <TierListMenu
          tierListId={tierListId}
          tierList={tierList}
          onSortAll={sortRows}
          onDelete={navigation.goBack}
        />
      </StackHeader>
      <Board
        rows={rows}
        poolFlavors={getPoolFlavors(tierList, flavorsById, states)}
        actions={{ onPress: setSelectedFlavor, onMove: moveFlavor, accessibilityActions }}
        onAutoFill={autoFillRows}
      />
      {selectedFlavor && (
        <MoveSheet
          flavor={selectedFlavor}
          rows={rows}
          scope={tierList.scope}
          onMove={moveFlavor}
          onRemove={editor.removeFlavor}
          onClose={() => setSelectedFlavor(null)}
        />
      )}
      <TierConflict tierListId={tierListId} />
    </Screen>
  );
}
