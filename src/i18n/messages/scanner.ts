import { defineMessages } from '../define-messages';

export const scanner = defineMessages({ en: {}, de: {}, es: {}, nl: {}, ca: {} });
