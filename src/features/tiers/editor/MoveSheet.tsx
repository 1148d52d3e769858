import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FlavorSheetHeader } from '../../../components/FlavorSheetHeader';
import { IconButton } from '../../../components/IconButton';
import { OptionRow } from '../../../components/OptionRow';
import { Sheet } from '../../../components/Sheet';
import { TierPicker } from '../../../components/TierPicker';
import type { Flavor } from '../../../domain/flavor';
import { calculateScore } from '../../../domain/rating';
import type { Tier } from '../../../domain/tier';
import {
  END_INDEX,
  findPosition,
  isInScope,
  type FlavorRow,
  type TierPosition,
  type TierScope,
} from '../../../domain/tier-list';
import { useOpenFlavor } from '../../../navigation/routes';
import { useFlavorState, useFlavorStates } from '../../../store/hooks';
import { createStyles } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';

interface PositionStepperProps {
  index: number;
  flavorCount: number;
  onChange: (index: number) => void;
}

function PositionStepper({ index, flavorCount, onChange }: PositionStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastIndex = flavorCount - 1;
  const steps = [
    { name: 'first', icon: 'page-first', newIndex: 0 },
    { name: 'earlier', icon: 'chevron-left', newIndex: Math.max(0, index - 1) },
    { name: 'later', icon: 'chevron-right', newIndex: Math.min(lastIndex, index + 1) },
    { name: 'last', icon: 'page-last', newIndex: lastIndex },
  ] as const;
  return (
    <View style={styles.stepper}>
      <AppText variant="label">
        {t('tiers.move.position', { position: index + 1, flavorCount })}
      </AppText>
      <View style={styles.steps}>
        {steps.map(({ name, icon, newIndex }) => (
          <IconButton
            key={name}
            icon={icon}
            color="onPrimaryContainer"
            label={t(`tiers.move.${name}`)}
            disabled={newIndex === index}
            onPress={() => onChange(newIndex)}
            style={styles.step}
          />
        ))}
      </View>
    </View>
  );
}

interface MoveSheetProps {
  flavor: Flavor;
  rows: FlavorRow[];
  scope: TierScope;
  onMove: (flavorId: string, position: TierPosition | null) => void;
  onRemove: (flavorId: string) => void;
  onClose: () => void;
}

/** Every move that a drag can make, by taps. It stays open while the position is being stepped. */
export function MoveSheet({ flavor, rows, scope, onMove, onRemove, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const openFlavor = useOpenFlavor();
  const score = calculateScore(useFlavorState(flavor.id).rating);
  // A flavor in scope cannot leave the list: it would return to the pool.
  const isRemovable = !isInScope(flavor, scope, useFlavorStates());
  const position = findPosition(rows, flavor.id);
  const flavorCount = rows.find((row) => row.tier === position?.tier)?.flavors.length ?? 0;
  const title = t('tiers.move.title');

  function selectTier(tier: Tier) {
    onClose();
    if (tier !== position?.tier) onMove(flavor.id, { tier, index: END_INDEX });
  }

  const closeBefore = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet
      title={title}
      header={<FlavorSheetHeader title={title} flavor={flavor} />}
      onClose={onClose}
    >
      <TierPicker selectedTier={position?.tier ?? null} score={score} onSelect={selectTier} />
      {position && flavorCount > 1 && (
        <PositionStepper
          index={position.index}
          flavorCount={flavorCount}
          onChange={(index) => onMove(flavor.id, { tier: position.tier, index })}
        />
      )}
      {position && (
        <OptionRow
          icon="tray-arrow-down"
          label={t('tiers.move.toPool')}
          onPress={closeBefore(() => onMove(flavor.id, null))}
        />
      )}
      <OptionRow
        icon="information-outline"
        label={t('tiers.move.showFlavor')}
        onPress={closeBefore(() => openFlavor(flavor))}
      />
      {isRemovable && (
        <OptionRow
          icon="close-circle-outline"
          label={t('tiers.move.remove')}
          isDestructive
          onPress={closeBefore(() => onRemove(flavor.id))}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: { gap: SPACING.sm, marginTop: SPACING.lg, marginBottom: SPACING.sm },
  steps: { flexDirection: 'row', gap: SPACING.sm },
  step: { flex: 1, borderRadius: RADIUS.control, backgroundColor: colors.primaryContainer },
}));
