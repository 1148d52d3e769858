import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { useAppNavigation } from '../../navigation/routes';

/** Asks before Back, the swipe gesture or a link removes a screen that `hasChanges`. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const keepEditing = () => setBlockedAction(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      title={t('customFlavor.discardTitle')}
      message={t('customFlavor.discardMessage')}
      actions={[
        { label: t('customFlavor.keepEditing'), onPress: keepEditing },
        {
          label: t('customFlavor.discard'),
          variant: 'dangerText',
          onPress: () => navigation.dispatch(blockedAction),
        },
      ]}
      onClose={keepEditing}
    />
  );
}
