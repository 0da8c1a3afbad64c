import type { Role } from '../pose/pose';

export const OUTLINE_COLOR = '#111318';
export const ANNOTATION_COLOR = '#FFB020';

export type Paint = 'gi' | 'skin' | 'hair' | 'belt';

export const PALETTE: Record<Role, Record<Paint, { lit: string; shaded?: string }>> = {
  performer: {
    gi: { lit: '#F1EFE8', shaded: '#BDBFC6' },
    skin: { lit: '#E8B48F', shaded: '#C48B68' },
    hair: { lit: '#8A5C3A', shaded: '#69442C' },
    belt: { lit: '#393C46' },
  },
  opponent: {
    gi: { lit: '#3D6BE0', shaded: '#2A4AA8' },
    skin: { lit: '#C0855B', shaded: '#9C6643' },
    hair: { lit: '#594B48', shaded: '#433938' },
    belt: { lit: '#393C46' },
  },
};
