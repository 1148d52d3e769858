import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import {
  getEpochDay,
  listDailyCandidates,
  selectFlavorOfTheDay,
} from '../../domain/flavor-of-the-day';
import { useAppNavigation } from '../../navigation/routes';
import { useFlavorIndex, useFlavorStates, useServices } from '../../store/hooks';

/** The target of a deep link. It replaces itself with the detail of today's flavor, if any. */
export function FlavorOfTheDayScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { clock } = useServices();
  const candidates = listDailyCandidates(useFlavorIndex().flavorsById, useFlavorStates());
  const flavorId = selectFlavorOfTheDay(candidates, getEpochDay(clock.now()))?.id;

  useEffect(() => {
    // `replace` acts on the top screen, which is another one while this one is covered.
    if (isFocused && flavorId !== undefined) navigation.replace('FlavorDetail', { flavorId });
  }, [flavorId, isFocused, navigation]);

  if (flavorId !== undefined) return <Screen />;
  return (
    <Screen>
      <StackHeader title={t('widgets.flavorOfTheDay.title')} />
      <ScrollContent>
        <EmptyState
          illustration="heart"
          title={t('widgets.flavorOfTheDay.emptyTitle')}
          message={t('widgets.flavorOfTheDay.emptyMessage')}
        >
          <Button
            label={t('widgets.flavorOfTheDay.browse')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
