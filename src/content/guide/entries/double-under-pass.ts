import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Double under pass',
  summary: 'Get both arms under their legs, fold them up and walk around to side control.',
  captions: [
    'Stay low and swim both arms under their legs, so that their knees rest on your shoulders.',
    'Lock your hands around their thighs and pull their hips up onto your lap.',
    'Grip their far collar with your left hand. Lift their hips with your right and drive forwards on your toes.',
    'Keep the pressure on and walk around to your left, until their legs slide past your head.',
    'Lower your chest onto theirs, then control their head and far arm in side control.',
  ],
  keyDetails: [
    'Keep their hips off the mat, so that they cannot shrimp away.',
    'Aim their knee at their nose, and pass on the side of the arm that holds the collar.',
    'Stacking loads their neck and back. Add the pressure slowly, and stop if they tap.',
  ],
  commonMistakes: [
    'Leaving one arm in and one arm out, which gives away a triangle.',
    'Lifting your head to throw the legs past, which releases the pressure.',
    'Letting them walk back on their shoulders before you lock your hands.',
  ],
};
