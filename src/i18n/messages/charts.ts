import { defineMessages } from '../define-messages';

export const charts = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
