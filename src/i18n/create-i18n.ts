import { createInstance } from 'i18next';

import { LANGUAGES, type Language } from '../domain/language';
import { backup } from './messages/backup';
import { cards } from './messages/cards';
import { catalog } from './messages/catalog';
import { charts } from './messages/charts';
import { collection } from './messages/collection';
import { common } from './messages/common';
import { community } from './messages/community';
import { customFlavor } from './messages/custom-flavor';
import { flavor } from './messages/flavor';
import { introduction } from './messages/introduction';
import { more } from './messages/more';
import { rating } from './messages/rating';
import { scanner } from './messages/scanner';
import { sync } from './messages/sync';
import { tasteProfile } from './messages/taste-profile';
import { tierSharing } from './messages/tier-sharing';
import { tiers } from './messages/tiers';
import { widgets } from './messages/widgets';

export const MESSAGES = {
  backup,
  cards,
  catalog,
  charts,
  collection,
  common,
  community,
  customFlavor,
  flavor,
  introduction,
  more,
  rating,
  scanner,
  sync,
  tasteProfile,
  tierSharing,
  tiers,
  widgets,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof MESSAGES]: (typeof MESSAGES)[Area]['en'] } };
  }
}

function getTranslation(language: Language) {
  const areas = Object.entries(MESSAGES).map(([area, messages]) => [area, messages[language]]);
  return { translation: Object.fromEntries(areas) };
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, getTranslation(code)])),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
