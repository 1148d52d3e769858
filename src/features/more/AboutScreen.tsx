import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import logo from '../../../assets/splash-icon.png';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';

function Paragraph({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.paragraph}>
      <Icon name={icon} size={22} color="primary" />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen>
      <StackHeader title={t('more.about')} />
      <ScrollContent>
        <View style={styles.identity}>
          <Image aria-hidden source={logo} style={styles.logo} />
          <AppText variant="title">Sipdex</AppText>
          <AppText isCentered>{t('more.tagline')}</AppText>
          <AppText variant="secondary">{t('more.version', { version: device.appVersion })}</AppText>
        </View>
        <AppText variant="section" role="heading">
          {t('more.privacy.title')}
        </AppText>
        <Panel style={styles.panel}>
          <Paragraph icon="lock-outline" text={t('more.privacy.records')} />
          <Paragraph icon="account-group-outline" text={t('more.privacy.sharing')} />
          <Paragraph icon="barcode-scan" text={t('more.privacy.scanner')} />
        </Panel>
        <AppText variant="section" role="heading">
          {t('more.credits.title')}
        </AppText>
        <Panel style={styles.panel}>
          <Paragraph icon="database-outline" text={t('more.credits.barcodes')} />
          <Paragraph icon="palette-outline" text={t('more.credits.pictures')} />
          <Paragraph icon="tag-outline" text={t('more.credits.brands')} />
        </Panel>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
  logo: { width: 96, height: 96 },
  panel: { gap: SPACING.lg },
  paragraph: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
