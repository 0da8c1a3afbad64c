import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Technical stand-up',
  summary: 'Get to your feet while moving away from your partner and keeping a hand between you.',
  captions: [
    'Sit with your right hand posted behind you and your left foot planted. Hold your left arm out as a frame.',
    'Press into that hand and foot to lift your hips. Your right leg is now free to move.',
    'Swing your right leg back under your hips and plant the foot behind your posted hand.',
    'Lift your hand off the mat and rise into your stance, knees bent and hands in front.',
  ],
  keyDetails: [
    'Your base is always one hand and the opposite foot.',
    'Point your posted fingers away from you and keep that arm long.',
    'Watch your partner all the way up.',
  ],
  commonMistakes: [
    'Posting the hand and foot of the same side.',
    'Standing up forwards, which brings your head into their reach.',
    'Keeping your hips too low for the leg to pass underneath.',
  ],
};
