import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { resolveLanguage } from '../domain/language';
import { createI18n } from '../i18n/create-i18n';
import type { Device } from '../services/device';
import { ColorSchemeContext } from '../theme/theme';

/** Shown when loading or rendering fails, so it uses no store and follows the system's settings. */
export function FailureScreen({ device, onRetry }: { device: Device; onRetry: () => void }) {
  const [{ t }] = useState(() => createI18n(resolveLanguage('system', device.getLanguageTags())));
  useEffect(() => device.hideSplashScreen(), [device]);
  return (
    <ColorSchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <Screen>
        <ScrollContent>
          <EmptyState
            illustration="error"
            title={t('common.crashTitle')}
            message={t('common.crashMessage')}
          >
            <Button label={t('common.crashAction')} onPress={onRetry} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    </ColorSchemeContext>
  );
}
