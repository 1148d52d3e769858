import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { collectContributions } from '../domain/contributions';
import { useRuntime } from '../store/hooks';

/** `requestOptIn` switches community on. If that shares existing records, `dialog` asks first. */
export function useCommunityOptIn() {
  const { t } = useTranslation();
  const { records, flavors } = useRuntime();
  const [notice, setNotice] = useState<string | null>(null);
  const closeDialog = () => setNotice(null);

  function optIn() {
    records.writeSettings({ community: true });
    closeDialog();
  }

  function requestOptIn() {
    const state = records.getState();
    const { scores, barcodes } = collectContributions(state, flavors.getState().flavorsById);
    const sentences = [
      scores.size > 0 && t('community.optInScores', { count: scores.size }),
      barcodes.size > 0 && t('community.optInBarcodes', { count: barcodes.size }),
    ].filter(Boolean);
    if (sentences.length === 0) optIn();
    else setNotice([...sentences, t('community.optInPrivacy')].join(' '));
  }

  const dialog = notice !== null && (
    <Dialog
      title={t('community.optInTitle')}
      message={notice}
      onClose={closeDialog}
      actions={[
        { label: t('community.optInConfirm'), onPress: optIn },
        { label: t('common.cancel'), variant: 'text', onPress: closeDialog },
      ]}
    />
  );
  return { requestOptIn, dialog };
}
