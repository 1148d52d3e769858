import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { resolveLocale, type Language } from '../domain/language';
import { LocaleContext } from '../i18n/hooks';
import { RuntimeContext, useDeviceValue, useServices } from '../store/hooks';
import { APPEARANCE } from '../store/preferences';
import type { Runtime } from '../store/runtime';
import { ColorSchemeContext } from '../theme/theme';

function PreferencesProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const language = useTranslation().i18n.language as Language;
  const [appearance] = useDeviceValue(APPEARANCE);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  return (
    <LocaleContext value={{ language, locale: resolveLocale(language, device.getLanguageTags()) }}>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ColorSchemeContext>
    </LocaleContext>
  );
}

/** Provides the stores, the language and the color scheme. */
export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={runtime.i18n}>
          <PreferencesProvider>{children}</PreferencesProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
