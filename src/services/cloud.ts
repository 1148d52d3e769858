export type Cloud = object;
