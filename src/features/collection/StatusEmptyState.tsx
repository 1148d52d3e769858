import { useTranslation } from 'react-i18next';

import { BrowseCatalogButton } from './BrowseCatalogButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IllustrationName } from '../../components/Illustration';
import type { Status } from '../../domain/flavor-state';
import { useAppNavigation } from '../../navigation/routes';

const ILLUSTRATIONS: Record<Status, IllustrationName> = {
  tried: 'drink',
  wishlist: 'bookmark',
  inStock: 'ice',
  favorite: 'heart',
};

export function StatusEmptyState({ status }: { status: Status }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[status]}
      title={t(`collection.emptyTitle.${status}`)}
      message={t(`collection.emptyMessage.${status}`)}
    >
      <BrowseCatalogButton />
      {status === 'inStock' && (
        <Button
          variant="text"
          label={t('collection.browseBoxes')}
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Collection', params: { tab: 'boxes' } },
              { pop: true },
            )
          }
        />
      )}
    </EmptyState>
  );
}
