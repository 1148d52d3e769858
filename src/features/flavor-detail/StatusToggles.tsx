import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { STATUS_ICONS } from '../../components/Badges';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { hasStatus, STATUSES, type Status } from '../../domain/flavor-state';
import { offerUndo, setStatus } from '../../store/flavor-actions';
import { useFlavorState, useRuntime } from '../../store/hooks';
import { createStyles, useIsLargeText } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

export function StatusToggles({ flavorId }: { flavorId: string }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const state = useFlavorState(flavorId);
  const [isConfirming, setIsConfirming] = useState(false);

  function toggleStatus(status: Status) {
    runtime.services.device.playHaptic('selection');
    const isEnabled = hasStatus(state, status);
    if (status === 'tried' && isEnabled && state.rating !== null) setIsConfirming(true);
    else setStatus(runtime, flavorId, status, !isEnabled);
  }

  function removeTriedAndRating() {
    setIsConfirming(false);
    offerUndo(runtime, t('rating.removed'), setStatus(runtime, flavorId, 'tried', false));
  }

  return (
    <View style={styles.row}>
      {STATUSES.map((status) => {
        const isOn = hasStatus(state, status);
        const color = isOn ? 'onPrimaryContainer' : 'secondaryText';
        const label = t(`flavor.status.${status}`);
        return (
          <Touchable
            key={status}
            role="checkbox"
            label={label}
            aria-checked={isOn}
            onPress={() => toggleStatus(status)}
            style={[styles.toggle, isLargeText && styles.wide, isOn && styles.on]}
          >
            <Icon name={STATUS_ICONS[status][isOn ? 'on' : 'off']} color={color} />
            <AppText variant="caption" color={color} isCentered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
      {isConfirming && (
        <Dialog
          title={t('flavor.untryTitle')}
          message={t('flavor.untryMessage')}
          onClose={() => setIsConfirming(false)}
          actions={[
            { label: t('rating.remove'), variant: 'danger', onPress: removeTriedAndRating },
            { label: t('common.cancel'), variant: 'text', onPress: () => setIsConfirming(false) },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  toggle: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  wide: { flexBasis: '45%' },
  on: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
}));
