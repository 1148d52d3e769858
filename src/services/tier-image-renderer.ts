export type TierImageRenderer = object;
