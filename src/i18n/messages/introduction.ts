import { defineMessages } from '../define-messages';

export const introduction = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
