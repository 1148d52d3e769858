import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { MAX_TIER_LISTS } from '../domain/tier-list';

export function TierListLimitDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('tiers.limitTitle')}
      message={t('tiers.limitMessage', { limit: MAX_TIER_LISTS })}
      actions={[{ label: t('common.close'), onPress: onClose }]}
      onClose={onClose}
    />
  );
}
