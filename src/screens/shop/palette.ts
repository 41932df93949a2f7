import type { Rarity } from '../../../avatar/catalog';

/** The shop's illustrations keep their colors in both themes. */
export const BANNER_GRADIENT = ['#2B1848', '#46205A', '#7A2A68', '#E27A85'];
export const REVEAL_GRADIENT = ['#2E1747', '#480F33', '#6C011C', '#A3012A'];

export const TRANSLUCENT_WHITE = 'rgba(255, 255, 255, 0.16)';

export const MACHINE_COLORS = {
  body: '#D20236',
  shade: '#AF022D',
  opening: '#6C011C',
  trim: '#F2B632',
  capsuleOutline: '#E3C9D6',
  glass: '#F6E3EC',
  highlight: '#FFFFFF',
  lantern: '#FFC861',
  lanternCore: '#FFE9A8',
};

export const CAPSULE_COLORS = {
  blue: '#7FAFE6',
  gold: '#F2B632',
  lilac: '#B5A3DD',
  pink: '#F07C98',
  green: '#7CC7A0',
};

export const RARITY_PALETTES: Record<
  Rarity,
  { gradient: string[]; border: string; capsule: string; glow: string }
> = {
  normal: {
    gradient: ['#FFFFFF', '#FBE9ED'],
    border: '#FFFFFF',
    capsule: CAPSULE_COLORS.pink,
    glow: '#FFD9E2',
  },
  rare: {
    gradient: ['#F3F8FF', '#CFE2FD'],
    border: '#7FAFE6',
    capsule: '#4F93E8',
    glow: '#8DBBFF',
  },
  super_rare: {
    gradient: ['#FFF7E0', '#FFD98A'],
    border: '#FFE08A',
    capsule: CAPSULE_COLORS.gold,
    glow: '#FFD76B',
  },
};
