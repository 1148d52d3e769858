import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/use-announcement';
import { SPACING } from '../../../theme/tokens';

interface MissingArtworkNoticeProps {
  isRetrying: boolean;
  onRetry: () => void;
}

export function MissingArtworkNotice({ isRetrying, onRetry }: MissingArtworkNoticeProps) {
  const { t } = useTranslation();
  const message = t('tierSharing.image.artworkMissing');
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <AppText variant="secondary" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </AppText>
      <Button
        label={t('common.retry')}
        variant="text"
        isCompact
        isBusy={isRetrying}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  message: { flexGrow: 1, flexBasis: 140 },
});
