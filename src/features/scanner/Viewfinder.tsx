import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { COLORS, SPACING } from '../../theme/tokens';

export function Viewfinder() {
  const { t } = useTranslation();
  return (
    <View style={styles.viewfinder}>
      <View style={styles.frame}>
        <View style={styles.guide}>
          <Icon name="barcode" size={120} />
        </View>
      </View>
      <AppText isCentered>{t('scanner.hint')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
  },
  frame: {
    width: '100%',
    maxWidth: 300,
    height: 180,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    borderWidth: 3,
    borderColor: COLORS.light.background,
    // The spread dims the rest of the preview, which keeps the text on it readable.
    boxShadow: `0 0 0 1000px ${COLORS.dark.backdrop}`,
  },
  guide: { opacity: 0.3 },
});
