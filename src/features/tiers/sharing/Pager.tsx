import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useAnnouncement } from '../../../components/use-announcement';
import { SPACING } from '../../../theme/tokens';

interface PagerProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

export function Pager({ pageIndex, pageCount, onChange }: PagerProps) {
  const { t } = useTranslation();
  const label = t('tierSharing.image.page', { page: pageIndex + 1, pageCount });
  useAnnouncement(label);
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('tierSharing.image.previous')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <AppText variant="label" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('tierSharing.image.next')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
