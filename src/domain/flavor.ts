import { indexById, type Brand, type Catalog, type Category, type Tag } from './catalog';
import type { Language } from './language';
import type { CustomFlavor } from './records/record-kinds';
import { compareText, foldText } from './text';

/** A catalog flavor or a custom flavor, in the one shape that screens and rules use. */
export interface Flavor {
  id: string;
  name: string;
  foldedName: string;
  /** For a custom flavor, the catalog brand of the same name, if there is one. */
  brandId: string | null;
  brandName: string;
  category: Category;
  tags: string[];
  /** The color of the first tag, or of the category. */
  color: string;
  limited: boolean;
  active: boolean;
  isCustom: boolean;
  barcodes: string[];
  /** Relative to the server's root. Null for a custom flavor. */
  imageUrl: string | null;
  photoFileNames: string[];
  createdAt: number;
}

export type TagsById = ReadonlyMap<string, Tag>;

const CATEGORY_COLORS: Record<Category, string> = {
  energy: '#F4A81D',
  hydration: '#29A8E0',
  icedtea: '#C9792B',
  vitamin: '#7CB342',
  milkshake: '#E89AB5',
  syrup: '#B5245A',
  booster: '#7B5BE0',
};

function getColor(flavor: { tags: string[]; category: Category }, tagsById: TagsById): string {
  return tagsById.get(flavor.tags[0] ?? '')?.color ?? CATEGORY_COLORS[flavor.category];
}

/** A custom flavor's tag can be the user's own text, which is then its label. */
export function getTagLabel(tagsById: TagsById, tagId: string, language: Language): string {
  return tagsById.get(tagId)?.label[language] ?? tagId;
}

export function compareByName(left: Flavor, right: Flavor): number {
  return compareText(left.foldedName, right.foldedName) || compareText(left.id, right.id);
}

export function createCatalogFlavors(catalog: Pick<Catalog, 'flavors' | 'brands' | 'tags'>) {
  const brandsById = indexById(catalog.brands);
  const tagsById = indexById(catalog.tags);
  return catalog.flavors.map((flavor): Flavor => {
    const brand = brandsById.get(flavor.brandId);
    return {
      id: flavor.id,
      name: flavor.name,
      foldedName: foldText(flavor.name),
      brandId: flavor.brandId,
      brandName: brand?.name ?? '',
      category: flavor.category,
      tags: flavor.tags,
      color: getColor(flavor, tagsById),
      limited: flavor.limited,
      active: flavor.active && brand?.active !== false,
      isCustom: false,
      barcodes: flavor.barcodes,
      imageUrl: flavor.imageUrl,
      photoFileNames: [],
      createdAt: Date.parse(flavor.createdAt),
    };
  });
}

export function createCustomFlavors(
  customFlavors: ReadonlyMap<string, CustomFlavor>,
  brands: Brand[],
  tagsById: TagsById,
) {
  const brandIdsByName = new Map(brands.map((brand) => [foldText(brand.name), brand.id]));
  return [...customFlavors].map(([id, flavor]): Flavor => ({
    id,
    name: flavor.name,
    foldedName: foldText(flavor.name),
    brandId: brandIdsByName.get(foldText(flavor.brand)) ?? null,
    brandName: flavor.brand,
    category: flavor.category,
    tags: flavor.tags,
    color: getColor(flavor, tagsById),
    limited: false,
    active: true,
    isCustom: true,
    barcodes: [],
    imageUrl: null,
    photoFileNames: flavor.photoFileNames,
    createdAt: flavor.createdAt,
  }));
}
