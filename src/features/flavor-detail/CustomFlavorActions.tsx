import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConflictGuard } from './ConflictGuard';
import { MergeOffer } from './MergeOffer';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { Flavor } from '../../domain/flavor';
import { useAppNavigation } from '../../navigation/routes';
import { deleteCustomFlavor } from '../../store/custom-flavor-actions';
import { useRuntime } from '../../store/hooks';
import { createStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

export function CustomFlavorActions({ flavor }: { flavor: Flavor }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  function deleteFlavor() {
    navigation.goBack();
    deleteCustomFlavor(runtime, flavor.id);
  }

  return (
    <>
      <MergeOffer flavor={flavor} />
      <View style={styles.actions}>
        <Button
          icon="pencil-outline"
          variant="text"
          label={t('common.edit')}
          onPress={() => navigation.navigate('CustomFlavor', { flavorId: flavor.id })}
          style={styles.action}
        />
        <Button
          icon="trash-can-outline"
          variant="dangerText"
          label={t('common.delete')}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
      </View>
      {isConfirming && (
        <ConflictGuard customFlavorId={flavor.id} onClose={closeDialog}>
          <Dialog
            title={t('customFlavor.deleteTitle', { name: flavor.name })}
            message={t('customFlavor.deleteMessage')}
            actions={[
              { label: t('customFlavor.deleteFlavor'), variant: 'danger', onPress: deleteFlavor },
              { label: t('common.cancel'), variant: 'text', onPress: closeDialog },
            ]}
            onClose={closeDialog}
          />
        </ConflictGuard>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '48%', backgroundColor: colors.surface },
}));
