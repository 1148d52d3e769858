import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareSheet } from './ShareSheet';
import { useResolvedList } from './use-resolved-list';
import { IconButton } from '../../../components/IconButton';
import { useAppNavigation } from '../../../navigation/routes';

export function ShareButton({ tierListId }: { tierListId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useResolvedList(tierListId);
  const [isOpen, setIsOpen] = useState(false);

  function openExport() {
    setIsOpen(false);
    navigation.navigate('TierExport', { tierListId });
  }

  return (
    <>
      <IconButton
        icon="export-variant"
        label={t('tierSharing.share')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && list && (
        <ShareSheet list={list} onExport={openExport} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
