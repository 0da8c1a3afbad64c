export const colors = {
  accent: '#FFB020',
  onAccent: '#2B1B00',
  accentGlow: 'rgba(255, 176, 32, 0.35)',
  success: '#3FA45B',
  successGlow: 'rgba(63, 164, 91, 0.5)',
  danger: '#FF6B5E',

  background: '#121316',
  card: '#1F2126',
  control: '#2B2E34',
  controlInactive: '#4A4E57',
  separator: '#2D3036',
  text: '#F4F3EF',
  secondaryText: '#9A9DA5',
  mainButton: '#FAF9F5',
  onMainButton: '#121316',
  scrim: 'rgba(0, 0, 0, 0.42)',
  dialogScrim: 'rgba(0, 0, 0, 0.66)',
  matGrid: 'rgba(255, 255, 255, 0.045)',
  transparent: 'transparent',

  panelText: '#26272B',
  panelLabel: '#57554F',
  panelButtonEdge: '#ABA9A2',
  panelRecess: '#C9C7C0',
  panelDotInactive: '#8B8983',
  primaryButtonEdge: '#B36F00',

  display: '#0E0F10',
  displayGrid: 'rgba(255, 255, 255, 0.05)',
  displayActive: '#FFB020',
  displaySecondary: '#B98320',
  displayInactive: '#2A2110',
} as const;

export type ColorName = keyof typeof colors;

/** Indexed by heatmap band. */
export const heatmapColors = ['#2B2E34', '#6B4C12', '#B98320', '#FFB020'] as const;

export const beltColors = {
  white: '#F7F5EE',
  blue: '#2657C9',
  purple: '#6E3DB8',
  brown: '#6B4226',
  black: '#17181B',
  grey: '#8E9198',
  yellow: '#F2CE1B',
  orange: '#EE7B1B',
  green: '#2E9150',
  rankBar: '#141518',
  blackBeltRankBar: '#C8281E',
  stitch: 'rgba(0, 0, 0, 0.16)',
  outline: 'rgba(255, 255, 255, 0.16)',
} as const;

/** A CSS gradient and the solid colour beneath it. */
export type Gradient = { color: string; image: string };

export const gradients = {
  panel: { color: '#E0DED8', image: 'linear-gradient(180deg, #ECEBE6, #D3D1CA)' },
  panelButton: { color: '#ECEAE6', image: 'linear-gradient(180deg, #F8F7F4, #E0DED8)' },
  primaryButton: {
    color: '#F7A30C',
    image: 'radial-gradient(circle at 50% 20%, #FFD067, #F7A30C 85%)',
  },
  widePrimaryButton: { color: '#F7A30C', image: 'linear-gradient(180deg, #FFC94F, #F7A30C)' },
  neutralButton: {
    color: '#E0DED8',
    image: 'radial-gradient(circle at 50% 20%, #FFFFFF, #DAD8D1 85%)',
  },
  beltSheen: {
    color: 'transparent',
    image: 'linear-gradient(180deg, rgba(255, 255, 255, 0.14), rgba(0, 0, 0, 0.12))',
  },
  mat: { color: '#0E0F10', image: 'radial-gradient(circle at 50% 30%, #211B0F, #0E0F10 60%)' },
} as const satisfies Record<string, Gradient>;

/** `boxShadow` values. */
export const shadows = {
  panelButton: '0 3px 8px rgba(0, 0, 0, 0.16)',
  panelButtonHighlight: 'inset 0 1px 0 rgba(255, 255, 255, 0.9)',
  primaryButton: '0 10px 20px rgba(179, 111, 0, 0.35)',
  primaryButtonHighlight: 'inset 0 2px 0 rgba(255, 255, 255, 0.55)',
  recess: 'inset 0 3px 6px rgba(0, 0, 0, 0.28), 0 1px 0 rgba(255, 255, 255, 0.8)',
  display: 'inset 0 3px 10px rgba(0, 0, 0, 0.9), 0 1px 0 rgba(255, 255, 255, 0.9)',
  belt: '0 2px 4px rgba(0, 0, 0, 0.3)',
  floating: '0 10px 30px rgba(0, 0, 0, 0.45)',
  accentDot: `0 0 8px ${colors.accentGlow}`,
  successDot: `0 0 8px ${colors.successGlow}`,
} as const;
