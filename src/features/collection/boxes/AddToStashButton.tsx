import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/Button';
import type { BoxEntry } from '../../../domain/sampler-boxes';
import { addBoxToStash } from '../../../store/collection-actions';
import { offerUndo } from '../../../store/flavor-actions';
import { useRuntime } from '../../../store/hooks';

interface AddToStashButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  box: BoxEntry;
}

export function AddToStashButton({ box, ...buttonProps }: AddToStashButtonProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isComplete = box.inStockCount === box.flavors.length;
  const label = t(isComplete ? 'collection.boxes.allInStock' : 'collection.boxes.add');

  function addBox() {
    const undoChanges = addBoxToStash(
      runtime,
      box.flavors.map((flavor) => flavor.id),
    );
    // A second press before the button disables must not replace the first one's Undo.
    if (undoChanges.length === 0) return;
    runtime.services.device.playHaptic('success');
    offerUndo(runtime, t('collection.boxes.added', { count: undoChanges.length }), undoChanges);
  }

  return (
    <Button
      {...buttonProps}
      icon={isComplete ? 'check' : 'fridge-outline'}
      label={label}
      accessibilityLabel={`${label}: ${box.brandName} ${box.name}`}
      isDisabled={isComplete}
      onPress={addBox}
    />
  );
}
