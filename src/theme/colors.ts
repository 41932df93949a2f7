export const LIGHT_COLORS = {
  primary: '#D20236',
  onPrimary: '#FFFFFF',
  primaryText: '#D20236',
  error: '#D20236',
  tint: '#FDF2F5',
  tintStrong: '#FBDFE6',
  tintBorder: '#F0D0D8',
  disabled: '#E9A9B6',
  background: '#FFFFFF',
  canvas: '#FAF7F7',
  surface: '#FFFFFF',
  fill: '#F5F2F3',
  divider: '#EFEAEB',
  outline: '#E0DADC',
  controlBorder: '#92868B',
  text: '#1F1519',
  textSecondary: '#665C60',
  inverseSurface: '#231B20',
  onInverseSurface: '#F8F1F3',
  ownBubble: '#FDE6EC',
  success: '#1A7F37',
  successFill: '#EAFAF0',
  warning: '#8A5A00',
  warningFill: '#FFF4E5',
  inactiveStage: '#DDB3BE',
  gold: '#F2B632',
  scrim: '#000000',
  backdropHighlight: 'rgba(255, 255, 255, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  primary: '#D20236',
  onPrimary: '#FFFFFF',
  primaryText: '#FF8AA3',
  error: '#FF8AA3',
  tint: '#3A1823',
  tintStrong: '#4A1E2C',
  tintBorder: '#6B2A3D',
  disabled: '#6B2A3D',
  background: '#161114',
  canvas: '#161114',
  surface: '#231B20',
  fill: '#2F262B',
  divider: '#33292F',
  outline: '#493D44',
  controlBorder: '#8A7C83',
  text: '#F8F1F3',
  textSecondary: '#BDAFB5',
  inverseSurface: '#F8F1F3',
  onInverseSurface: '#1F1519',
  ownBubble: '#4A1E2C',
  success: '#5FD08A',
  successFill: '#14301F',
  warning: '#F2C063',
  warningFill: '#3A2C10',
  inactiveStage: '#7D5563',
  gold: '#F2B632',
  scrim: '#000000',
  backdropHighlight: 'rgba(255, 255, 255, 0.16)',
};

export const LIGHT_BACKDROPS = {
  peach: '#FBE3D9',
  sky: '#DDEAF6',
  lilac: '#EBE1F5',
  mint: '#DDEFE4',
  butter: '#FBEFCF',
  rose: '#FBDFE6',
};

export type Backdrops = typeof LIGHT_BACKDROPS;
export type BackdropName = keyof Backdrops;

export const DARK_BACKDROPS: Backdrops = {
  peach: '#BC8F82',
  sky: '#7C98BE',
  lilac: '#9886BD',
  mint: '#7BA692',
  butter: '#C7A872',
  rose: '#BE8297',
};

export const LIGHT_RARITY_COLORS = {
  normal: '#665C60',
  rare: '#1F5FB8',
  superRare: '#7A4E00',
};

export type RarityColors = typeof LIGHT_RARITY_COLORS;

export const DARK_RARITY_COLORS: RarityColors = {
  normal: '#BDAFB5',
  rare: '#8DBBFF',
  superRare: '#F2C063',
};
