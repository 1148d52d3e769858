import { defineMessages } from '../define-messages';

export const tiers = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
