import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Armbar from mount',
  summary: 'Isolate an arm that pushes on your chest, then straighten its elbow over your hips.',
  captions: [
    'When they push you with one arm, plant both hands on their chest, one on each side of that arm.',
    'Hug the arm and turn to S-mount: one knee behind their head, the other leg under their far arm.',
    'Lean toward their legs and pass your leg over their face. Sit tight against the shoulder.',
    'Pinch your knees and lie back with their thumb pointing up. Lift your hips slowly.',
  ],
  keyDetails: [
    'Their elbow must be past your hips before you lie back.',
    'Keep your weight on them while you turn, so your leg is light enough to swing.',
    'Pull your heels in to hold their head and chest down.',
  ],
  commonMistakes: [
    'Falling back before your leg is over their head.',
    'Sitting away from the shoulder, which lets the elbow slip out.',
    'Pulling with your arms instead of lifting your hips.',
  ],
  safety:
    'An elbow gives little warning before it is injured. Extend slowly, never drop back with the arm, and let go the moment they tap or call out.',
};
