import { useTranslation } from 'react-i18next';

import { TierEditor } from './editor/TierEditor';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecords } from '../../store/hooks';

export function TierEditorScreen({ route }: ScreenProps<'TierEditor'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tierListId } = route.params;
  const tierList = useRecords((state) => state.tierList.get(tierListId));
  if (tierList) return <TierEditor key={tierListId} tierListId={tierListId} tierList={tierList} />;
  return (
    <Screen>
      <StackHeader title={t('common.tabs.tiers')} />
      <ScrollContent>
        <EmptyState
          illustration="search"
          title={t('tiers.missingTitle')}
          message={t('tiers.missingMessage')}
        >
          <Button
            label={t('tiers.showLists')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Tiers' })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
