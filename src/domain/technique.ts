export const TECHNIQUE_CATEGORIES = [
  'movement',
  'takedown',
  'escape',
  'sweep',
  'pass',
  'transition',
  'back-control',
  'submission',
] as const;
export type TechniqueCategory = (typeof TECHNIQUE_CATEGORIES)[number];

export const TECHNIQUE_CATEGORY_LABELS: Record<TechniqueCategory, string> = {
  movement: 'Movement',
  takedown: 'Takedown',
  escape: 'Escape',
  sweep: 'Sweep',
  pass: 'Guard pass',
  transition: 'Transition',
  'back-control': 'Back take',
  submission: 'Submission',
};

export type Technique = {
  key: string;
  name: string;
  category: TechniqueCategory;
  aliases: readonly string[];
};

/** A glossary position and the performer's role in it. */
export type TechniquePosition = {
  key: string;
  role?: 'top' | 'bottom' | 'attacking' | 'defending';
};

export type CoreTechnique = Technique & {
  start: TechniquePosition;
  /** Null for a submission, which ends in a tap. */
  end: TechniquePosition | null;
  isGiOnly: boolean;
};
