import { defineMessages } from '../define-messages';

export const cards = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
