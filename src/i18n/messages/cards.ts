import { defineMessages } from '../define-messages';

export const cards = defineMessages({
  en: { newCard: 'New card!' },
  de: { newCard: 'Neue Karte!' },
  es: { newCard: '¡Carta nueva!' },
  nl: { newCard: 'Nieuwe kaart!' },
  ca: { newCard: 'Carta nova!' },
});
