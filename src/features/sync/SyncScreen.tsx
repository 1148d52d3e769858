import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncStatusPanel } from './SyncStatusPanel';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Screen, StackHeader } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsGroup, SettingsRow } from '../../components/Settings';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

function ScopeRow({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <View accessible style={styles.scopeRow}>
      <Icon name={icon} color="primary" />
      <View style={styles.scopeText}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </View>
  );
}

export function SyncScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <StackHeader title={t('sync.title')} />
      <ScrollContent>
        <SyncStatusPanel />
        <Panel style={styles.scope}>
          <ScopeRow icon="devices" title={t('sync.includedTitle')} detail={t('sync.included')} />
          <ScopeRow icon="cellphone" title={t('sync.excludedTitle')} detail={t('sync.excluded')} />
        </Panel>
        <SettingsGroup>
          <SettingsRow
            icon="swap-horizontal"
            title={t('sync.switchTitle')}
            subtitle={t('sync.switchHint')}
            onPress={() => navigation.navigate('Backup')}
          />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scope: { gap: SPACING.lg },
  scopeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  scopeText: { flex: 1, gap: 1 },
});
