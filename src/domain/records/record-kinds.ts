import { z } from 'zod';

import { CATEGORIES } from '../catalog';
import { LANGUAGE_SETTINGS } from '../language';
import { ratingSchema } from '../rating';
import { TIERS } from '../tier';

export const MAX_NOTE_LENGTH = 2000;

/** The id of the only `settings` record. */
export const SETTINGS_ID = 'shared';

const timestampSchema = z.number().int().nonnegative();

const tierScopeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('all') }),
  z.object({ type: z.literal('brand'), brandId: z.string() }),
  z.object({ type: z.literal('category'), category: z.enum(CATEGORIES) }),
]);

/** The fields of each kind of synced record. Times are milliseconds since the Unix epoch. */
export const RECORD_SCHEMAS = {
  /** Keyed by flavor id. A flavor is tried when `triedAt` is set. */
  flavorState: z.object({
    rating: ratingSchema.nullable(),
    triedAt: timestampSchema.nullable(),
    wishlist: z.boolean(),
    inStock: z.boolean(),
    favorite: z.boolean(),
    note: z.string(),
  }),
  /** Keyed by UUID, which is also its flavor id. */
  customFlavor: z.object({
    name: z.string(),
    brand: z.string(),
    category: z.enum(CATEGORIES),
    tags: z.array(z.string()),
    photoFileNames: z.array(z.string().regex(/^[\w-]+\.jpg$/)),
    createdAt: timestampSchema,
  }),
  /** Keyed by UUID. `extraFlavorIds` are in the pool although they are outside `scope`. */
  tierList: z.object({
    name: z.string(),
    scope: tierScopeSchema,
    rows: z.array(z.object({ tier: z.enum(TIERS), flavorIds: z.array(z.string()) })),
    extraFlavorIds: z.array(z.string()),
    createdAt: timestampSchema,
  }),
  /** Keyed by slug. `contentHash` identifies the snapshot that the link shows. */
  shareLink: z.object({
    tierListId: z.string(),
    url: z.string(),
    deleteToken: z.string(),
    contentHash: z.string(),
  }),
  /** Keyed by card id. */
  cardUnlock: z.object({ unlockedAt: timestampSchema }),
  /** Keyed by 13-digit code. Overrides the catalog; a null `flavorId` unlinks the code. */
  barcode: z.object({ flavorId: z.string().nullable(), assignedAt: timestampSchema }),
  settings: z.object({
    language: z.enum(LANGUAGE_SETTINGS),
    community: z.boolean(),
    deviceKey: z.string().nullable(),
    resetAt: timestampSchema,
  }),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordValues = { [Kind in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[Kind]> };

export type FlavorState = RecordValues['flavorState'];
export type CustomFlavor = RecordValues['customFlavor'];
export type TierList = RecordValues['tierList'];
export type Settings = RecordValues['settings'];

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

/** The value of a field that was never written. */
export const RECORD_DEFAULTS: RecordValues = {
  flavorState: {
    rating: null,
    triedAt: null,
    wishlist: false,
    inStock: false,
    favorite: false,
    note: '',
  },
  customFlavor: {
    name: '',
    brand: '',
    category: 'energy',
    tags: [],
    photoFileNames: [],
    createdAt: 0,
  },
  tierList: {
    name: '',
    scope: { type: 'all' },
    rows: TIERS.map((tier) => ({ tier, flavorIds: [] })),
    extraFlavorIds: [],
    createdAt: 0,
  },
  shareLink: { tierListId: '', url: '', deleteToken: '', contentHash: '' },
  cardUnlock: { unlockedAt: 0 },
  barcode: { flavorId: null, assignedAt: 0 },
  settings: { language: 'system', community: false, deviceKey: null, resetAt: 0 },
};

/** Fields whose concurrent versions are all kept until the user chooses one. */
export const VECTOR_FIELDS: Partial<Record<RecordKind, string>> = {
  flavorState: 'note',
  tierList: 'rows',
};
