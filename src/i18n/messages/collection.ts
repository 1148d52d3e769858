import { defineMessages } from '../define-messages';

export const collection = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
