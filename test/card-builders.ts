import { readFileSync } from 'node:fs';

import { LANGUAGES } from '../src/domain/language';

const buildText = (text) => Object.fromEntries(LANGUAGES.map((language) => [language, text]));

/** A catalog `Card` whose title is its id. */
export function buildCard(id, unlockRule, overrides = {}) {
  return {
    id,
    flavorId: null,
    rarity: 'common',
    title: buildText(id),
    lore: buildText(`Lore of ${id}`),
    unlockRule,
    active: true,
    ...overrides,
  };
}

/** The server's seed cards, with their brand and flavor names resolved against `catalog`. */
export function buildStarterCards({ brands, flavors }) {
  const findBrandId = (name) => brands.find((brand) => brand.name === name)?.id;
  const seedCards = JSON.parse(readFileSync('server/internal/seed/data/cards.json', 'utf8'));
  return seedCards.map(({ flavor, unlockRule: { brand, ...rule }, ...card }) => ({
    ...card,
    flavorId: flavors.find(
      ({ brandId, name }) => name === flavor.name && brandId === findBrandId(flavor.brand),
    ).id,
    unlockRule: { ...rule, brandId: findBrandId(brand) },
    active: true,
  }));
}
