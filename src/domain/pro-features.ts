/** The paid features, by the name that the paywall and the read-only notice use. */
export const PRO_FEATURE_LABELS = {
  sync: 'Cloud sync',
  competition: 'Competition',
  scoreboard: 'Scoreboard',
  injuries: 'Injuries',
  gamePlans: 'Game plans',
  issues: 'Issues',
  statistics: 'Statistics',
  partnerTrend: 'Partner trends',
  videos: 'Videos',
  photos: 'Notebook photos',
  dictation: 'Dictation',
  health: 'Health and watch',
  export: 'Export',
} as const;

export type ProFeature = keyof typeof PRO_FEATURE_LABELS;
