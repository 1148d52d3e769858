import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/use-announcement';
import { useServices } from '../../store/hooks';

interface PermissionExplanationProps {
  canAskAgain: boolean;
  onAsk: () => void;
}

export function PermissionExplanation({ canAskAgain, onAsk }: PermissionExplanationProps) {
  const { t } = useTranslation();
  const { camera } = useServices();
  useAnnouncement(t('scanner.deniedTitle'));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration="camera"
        title={t('scanner.deniedTitle')}
        message={t('scanner.deniedMessage')}
      >
        {canAskAgain && <Button icon="camera" label={t('scanner.allowCamera')} onPress={onAsk} />}
        <Button
          icon="cog-outline"
          variant={canAskAgain ? 'text' : 'primary'}
          label={t('scanner.openSettings')}
          onPress={camera.openSettings}
        />
      </EmptyState>
    </ScrollView>
  );
}

export function CameraFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t('scanner.failedTitle'));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration="error"
        title={t('scanner.failedTitle')}
        message={t('scanner.failedMessage')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
