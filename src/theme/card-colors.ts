import type { Rarity } from '../domain/cards';

interface RarityColors {
  /** The frame's gradient, from the top left to the bottom right. */
  frame: [string, string, string];
  /** The glow, and the rarity's name on the card. */
  accent: string;
  particles: string[];
}

/** An unlocked card looks the same in both color schemes. */
export const CARD_COLORS = { panel: '#111821', backdrop: '#1D1633', light: '#FFFFFF' } as const;

export const RARITY_COLORS: Record<Rarity, RarityColors> = {
  common: {
    frame: ['#E3EAF0', '#A3B0BD', '#6F7E8C'],
    accent: '#BCC9D6',
    particles: ['#FFFFFF', '#BCC9D6', '#A8E6F0'],
  },
  rare: {
    frame: ['#9BE3FF', '#3D9BFF', '#2453E6'],
    accent: '#62B6FF',
    particles: ['#FFFFFF', '#62B6FF', '#7FF0FF'],
  },
  epic: {
    frame: ['#F3B0FF', '#B45CF7', '#6D2BE0'],
    accent: '#CB8CFF',
    particles: ['#FFFFFF', '#CB8CFF', '#FF8FDC'],
  },
  legendary: {
    frame: ['#FFF2B0', '#FFAE17', '#CC4A0E'],
    accent: '#FFBF3D',
    particles: ['#FFF6CF', '#FFBF3D', '#FF7A45', '#FFE070'],
  },
};
