import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { DeleteDataRow } from './DeleteDataRow';
import { AppearanceRow, LanguageRow } from './PreferenceRows';
import { SyncRow } from './SyncRow';
import { TasteProfileRow } from './TasteProfileRow';
import { PrivacySwitches } from '../../components/PrivacySwitches';
import { Screen, TabTitle, TopBar } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsGroup, SettingsRow } from '../../components/Settings';
import { useAppNavigation } from '../../navigation/routes';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen>
      <TopBar>
        <TabTitle title={t('common.tabs.more')} />
      </TopBar>
      <ScrollContent ref={scrollRef}>
        <SettingsGroup>
          <TasteProfileRow />
        </SettingsGroup>
        <SettingsGroup>
          <LanguageRow />
          <AppearanceRow />
        </SettingsGroup>
        <PrivacySwitches />
        <SettingsGroup>
          <SyncRow />
          <SettingsRow
            icon="tray-arrow-down"
            title={t('more.backup')}
            onPress={() => navigation.navigate('Backup')}
          />
        </SettingsGroup>
        <SettingsGroup>
          <SettingsRow
            icon="play-circle-outline"
            title={t('more.showIntroduction')}
            onPress={() => navigation.navigate('Introduction')}
          />
          <SettingsRow
            icon="information-outline"
            title={t('more.about')}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
        <SettingsGroup>
          <DeleteDataRow />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
