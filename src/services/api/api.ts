import type { components, operations } from './schema.gen';

type Schemas = components['schemas'];

export type Average = Schemas['Average'];
export type Chart = Schemas['Chart'];
export type ChartFilter = NonNullable<operations['getChart']['parameters']['query']>;
export type EventName = Schemas['EventName'];
export type SharedTierList = Schemas['SharedTierList'];
export type TierListInput = Schemas['TierListInput'];
export type TierListLink = Schemas['TierListLink'];

export interface CatalogApi {
  getCatalog(since: string | undefined): Promise<Schemas['CatalogChanges']>;
}

export interface CommunityApi {
  putRating(deviceKey: string, flavorId: string, score: number): Promise<void>;
  deleteRating(deviceKey: string, flavorId: string): Promise<void>;
  deleteAllRatings(deviceKey: string): Promise<void>;
  getAverage(flavorId: string): Promise<Average>;
  /** Opens a WebSocket. `onClose` reports a lost connection; the returned function closes it. */
  watchAverage(
    flavorId: string,
    listeners: { onAverage: (average: Average) => void; onClose: () => void },
  ): () => void;
  getChart(filter: ChartFilter): Promise<Chart>;
  submitBarcode(deviceKey: string, code: string, flavorId: string): Promise<void>;
  withdrawBarcode(deviceKey: string, code: string): Promise<void>;
  recordEvent(name: EventName): Promise<void>;
}

export interface TierListApi {
  createTierList(input: TierListInput): Promise<TierListLink>;
  getTierList(slug: string): Promise<SharedTierList>;
  deleteTierList(slug: string, deleteToken: string): Promise<void>;
}

/** Every method rejects with an `ApiError`. */
export interface Api extends CatalogApi, CommunityApi, TierListApi {
  /** The server's origin, without a trailing slash. Media URLs are relative to it. */
  serverUrl: string;
}

export class ApiError extends Error {
  /** `status` is null when no response arrived. */
  constructor(
    message: string,
    readonly status: number | null,
  ) {
    super(message);
  }

  get isRetryable(): boolean {
    const { status } = this;
    return status === null || status === 408 || status === 429 || status < 400 || status >= 500;
  }
}
