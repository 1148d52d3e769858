export type Camera = object;
