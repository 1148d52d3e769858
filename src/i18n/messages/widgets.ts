import { defineMessages } from '../define-messages';

export const widgets = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
