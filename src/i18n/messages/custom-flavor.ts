import { defineMessages } from '../define-messages';

export const customFlavor = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
