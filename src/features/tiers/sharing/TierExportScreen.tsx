import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormatPicker } from './FormatPicker';
import { TierImagePages } from './TierImagePages';
import { useResolvedList } from './use-resolved-list';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, StackHeader } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import type { TierImageFormat } from '../../../domain/tier-image-layout';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';

export function TierExportScreen({ route }: ScreenProps<'TierExport'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useResolvedList(route.params.tierListId);
  const [format, setFormat] = useState<TierImageFormat>('full');

  return (
    <Screen>
      <StackHeader title={t('tierSharing.image.action')} />
      {list && list.flavorCount > 0 ? (
        <>
          <FormatPicker format={format} onChange={setFormat} />
          <TierImagePages key={format} list={list} format={format} />
        </>
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="medal"
            title={t(list ? 'tierSharing.image.emptyTitle' : 'tiers.missingTitle')}
            message={t(list ? 'tierSharing.emptyHint' : 'tiers.missingMessage')}
          >
            <Button label={t('common.back')} onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
