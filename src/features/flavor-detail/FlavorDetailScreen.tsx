import { useTranslation } from 'react-i18next';

import { FlavorDetail } from './FlavorDetail';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonRows } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { useCatalogState, useFlavor, useRuntime } from '../../store/hooks';

function MissingFlavor() {
  const { t } = useTranslation();
  const { catalog } = useRuntime();
  const { isRefreshing } = useCatalogState();
  return (
    <Screen>
      <StackHeader title={t('common.tabs.catalog')} />
      {isRefreshing ? (
        <SkeletonRows rowCount={1} />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="search"
            title={t('flavor.missingTitle')}
            message={t('flavor.missingMessage')}
          >
            <Button label={t('common.retry')} onPress={() => void catalog.refresh()} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

export function FlavorDetailScreen({ route }: ScreenProps<'FlavorDetail'>) {
  const { flavorId, scannedCode, isRating = false } = route.params;
  const flavor = useFlavor(flavorId);
  if (!flavor) return <MissingFlavor />;
  return (
    <FlavorDetail
      key={flavor.id}
      flavor={flavor}
      scannedCode={scannedCode}
      isRatingInitially={isRating}
    />
  );
}
