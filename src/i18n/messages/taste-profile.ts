import { defineMessages } from '../define-messages';

export const tasteProfile = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
