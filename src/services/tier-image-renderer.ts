import type { TierImagePage } from '../domain/tier-image-layout';

export interface TierImageContent {
  title: string;
  subtitle: string;
  page: TierImagePage;
  /** Encoded images by flavor id. A flavor without a decodable one gets its initials. */
  pictures: ReadonlyMap<string, Uint8Array | null>;
}

/** A JPEG image. */
export interface TierImage {
  bytes: Uint8Array;
  dataUri: string;
}

export interface TierImageRenderer {
  /** Rejects if `signal` aborts before the page is drawn. */
  renderPage(content: TierImageContent, signal: AbortSignal): Promise<TierImage>;
}
