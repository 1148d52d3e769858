import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConflictGuard } from './ConflictGuard';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FlavorSummary } from '../../components/FlavorSummary';
import { Panel } from '../../components/Panel';
import type { Flavor } from '../../domain/flavor';
import { canMergeNotes, findMergeTarget, hasRatingConflict } from '../../domain/flavor-merge';
import { calculateScore } from '../../domain/rating';
import { MAX_NOTE_LENGTH, type FlavorState } from '../../domain/records/record-kinds';
import { useFormatter } from '../../i18n/hooks';
import { useAppNavigation } from '../../navigation/routes';
import { mergeCustomFlavor } from '../../store/custom-flavor-actions';
import { useFlavorIndex, useFlavorState, useRecords, useRuntime } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

interface MergeDialogProps {
  flavor: Flavor;
  target: Flavor;
  onClose: () => void;
}

function MergeDialog({ flavor, target, onClose }: MergeDialogProps) {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const customState = useFlavorState(flavor.id);
  const targetState = useFlavorState(target.id);

  if (!canMergeNotes(customState, targetState)) {
    return (
      <Dialog
        title={t('customFlavor.notesTooLongTitle')}
        message={t('customFlavor.notesTooLongMessage', { limit: MAX_NOTE_LENGTH })}
        actions={[{ label: t('common.close'), onPress: onClose }]}
        onClose={onClose}
      />
    );
  }

  function mergeFlavors(rating?: FlavorState['rating']) {
    navigation.replace('FlavorDetail', { flavorId: target.id });
    mergeCustomFlavor(runtime, { customFlavorId: flavor.id, target, rating });
  }

  function createRatingAction(owner: 'custom' | 'catalog', { rating }: FlavorState): ButtonProps {
    const score = formatScore(calculateScore(rating) ?? 0);
    const label = t(`customFlavor.keepRating.${owner}`, { score });
    return { label, variant: 'tonal', onPress: () => mergeFlavors(rating) };
  }

  const needsChoice = hasRatingConflict(customState, targetState);
  const mergeActions = needsChoice
    ? [createRatingAction('custom', customState), createRatingAction('catalog', targetState)]
    : [{ label: t('customFlavor.merge'), onPress: () => mergeFlavors() }];
  const sentences: string[] = [t('customFlavor.mergeMessage')];
  if (flavor.photoFileNames.length > 0) sentences.push(t('customFlavor.mergeRemovesPhotos'));

  return (
    <Dialog
      title={t('customFlavor.mergeTitle', { name: target.name })}
      message={sentences.join(' ')}
      actions={[...mergeActions, { label: t('common.cancel'), variant: 'text', onPress: onClose }]}
      onClose={onClose}
    >
      {needsChoice && (
        <AppText variant="item" isCentered>
          {t('customFlavor.ratingConflict')}
        </AppText>
      )}
    </Dialog>
  );
}

/** Offers the catalog flavor that matches the custom `flavor`, if there is one. */
export function MergeOffer({ flavor }: { flavor: Flavor }) {
  const { t } = useTranslation();
  const { flavors } = useFlavorIndex();
  const assignments = useRecords((state) => state.barcode);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const target = findMergeTarget(flavor, flavors, assignments);

  if (!target) return null;
  return (
    <Panel style={styles.panel}>
      <AppText variant="section" role="heading">
        {t('customFlavor.matchTitle')}
      </AppText>
      <FlavorSummary flavor={target} />
      <Button
        icon="call-merge"
        variant="tonal"
        label={t('customFlavor.mergeIntoCatalog')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConflictGuard customFlavorId={flavor.id} targetId={target.id} onClose={closeDialog}>
          <MergeDialog flavor={flavor} target={target} onClose={closeDialog} />
        </ConflictGuard>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.md } });
