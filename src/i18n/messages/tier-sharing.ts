import { defineMessages } from '../define-messages';

export const tierSharing = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
