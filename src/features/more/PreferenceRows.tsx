import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '../../components/ChoiceSheet';
import { SettingsRow } from '../../components/Settings';
import {
  LANGUAGE_SETTINGS,
  resolveLanguage,
  type Language,
  type LanguageSetting,
} from '../../domain/language';
import { useDeviceValue, useRuntime, useSettings } from '../../store/hooks';
import { APPEARANCE, APPEARANCES } from '../../store/preferences';

/** Each language under its own name, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  nl: 'Nederlands',
  ca: 'Català',
};

export function LanguageRow() {
  const { t } = useTranslation();
  const { records, services } = useRuntime();
  const { language } = useSettings();
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(setting: LanguageSetting): string {
    const name = LANGUAGE_NAMES[resolveLanguage(setting, services.device.getLanguageTags())];
    return setting === 'system' ? t('more.systemLanguage', { language: name }) : name;
  }

  return (
    <>
      <SettingsRow
        icon="translate"
        title={t('more.language')}
        subtitle={getLabel(language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('more.language')}
          options={LANGUAGE_SETTINGS.map((value) => ({ value, label: getLabel(value) }))}
          selectedValue={language}
          onSelect={(value) => records.writeSettings({ language: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function AppearanceRow() {
  const { t } = useTranslation();
  const [appearance, setAppearance] = useDeviceValue(APPEARANCE);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="theme-light-dark"
        title={t('more.appearance')}
        subtitle={t(`more.appearances.${appearance}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('more.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`more.appearances.${value}`) }))}
          selectedValue={appearance}
          onSelect={setAppearance}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
