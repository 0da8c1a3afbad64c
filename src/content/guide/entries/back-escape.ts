import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Shoulders to the mat from back control',
  summary: 'Protect your neck, put your back on the mat in place of their chest, then turn on top.',
  captions: [
    'Tuck your chin and pull down on the arm over your shoulder with both hands.',
    'Fall to your right, away from that choking arm, and get your head to the mat below theirs.',
    'Kick free of the bottom hook. Slide your hips over that leg until your shoulders are on the mat.',
    'Seen from the other side: block their top knee, turn toward them and come up on your left elbow.',
    'Drive your chest onto theirs, hold their head and far arm, and settle on top in half guard.',
  ],
  keyDetails: [
    'Your neck comes first. Hold the choking arm until your shoulders are on the mat.',
    'Keep your head lower than theirs, so they cannot pull you back to the other side.',
    'Lean your weight on their bottom arm and leg as you slide off.',
  ],
  commonMistakes: [
    'Reaching for the hooks with both hands and leaving your neck open.',
    'Turning before your hips have cleared the bottom leg.',
    'Lying still once you are flat, which lets them climb to mount.',
  ],
};
