import { defineMessages } from '../define-messages';

export const sync = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
