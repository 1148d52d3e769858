import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { PickResult } from './PickResult';
import { StatusEmptyState } from './StatusEmptyState';
import { useFlavorsWithStatus } from './use-collection';
import { Button } from '../../components/Button';
import { BottomBar, Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { Flavor } from '../../domain/flavor';
import { useAppNavigation } from '../../navigation/routes';
import { pickFlavorInStock } from '../../store/collection-actions';
import { offerUndo, setStatus } from '../../store/flavor-actions';
import { useFlavor, useFlavorState, useRuntime } from '../../store/hooks';
import type { Runtime } from '../../store/runtime';
import { SPACING } from '../../theme/tokens';

/** The current pick of one visit. `pickCount` distinguishes repeated picks of a sole flavor. */
function createPickStore(runtime: Runtime) {
  const store = createStore(() => ({ flavorId: '', pickCount: 0 }));
  function pickFlavor() {
    const flavorId = pickFlavorInStock(runtime) ?? '';
    store.setState(({ pickCount }) => ({ flavorId, pickCount: pickCount + 1 }));
  }
  return { ...store, pickFlavor };
}

function FlavorActions({ flavor }: { flavor: Flavor }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { inStock } = useFlavorState(flavor.id);

  function finishFlavor() {
    const undoChanges = setStatus(runtime, flavor.id, 'inStock', false);
    offerUndo(runtime, t('collection.pick.finished', { name: flavor.name }), undoChanges);
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="tonal"
        icon="star-outline"
        label={t('flavor.rate')}
        onPress={() => navigation.push('FlavorDetail', { flavorId: flavor.id, isRating: true })}
        style={styles.action}
      />
      <Button
        variant="tonal"
        icon="check"
        label={t('collection.pick.finish')}
        isDisabled={!inStock}
        onPress={finishFlavor}
        style={styles.action}
      />
    </View>
  );
}

export function RandomPickScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [pickStore] = useState(() => createPickStore(runtime));
  const { flavorId, pickCount } = useStore(pickStore);
  const flavor = useFlavor(flavorId);
  const hasStock = useFlavorsWithStatus('inStock').length > 0;

  // Also covers stock that arrives later, and a picked custom flavor that was deleted.
  useLayoutEffect(() => {
    if (!flavor && hasStock) pickStore.pickFlavor();
  }, [flavor, hasStock, pickStore]);

  return (
    <Screen>
      <StackHeader title={t('collection.pick.title')} />
      <ScrollContent contentContainerStyle={styles.content}>
        {flavor ? (
          <>
            <PickResult key={pickCount} flavor={flavor} />
            <FlavorActions flavor={flavor} />
          </>
        ) : (
          <StatusEmptyState status="inStock" />
        )}
      </ScrollContent>
      {flavor && (
        <BottomBar>
          <Button icon="dice-5" label={t('collection.pick.again')} onPress={pickStore.pickFlavor} />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
