import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Kimura from closed guard',
  summary:
    'Catch a hand on the mat in a figure four and turn it behind their back to lock the shoulder.',
  captions: [
    'Pull them forward until their left hand posts on the mat. Grip that wrist with your right hand.',
    'Open your guard, sit up to your right and reach your left arm over the top of their arm.',
    'Thread your left hand back under their arm and grip your own right wrist to make a figure four.',
    'Lie back, hips out to the right and right leg over their back. Ease their wrist toward their head.',
  ],
  keyDetails: [
    'Keep their elbow bent at about a right angle and tight to your chest.',
    'Turn your whole torso to finish, not only your arms.',
    'The leg over their back stops them from rising or rolling out.',
  ],
  commonMistakes: [
    'Reaching for the figure four without sitting up.',
    'Letting their arm straighten or their hand grab their belt.',
    'Finishing flat and square under them, where there is no room to turn the arm.',
  ],
  safety:
    'A shoulder can tear before it hurts much, and some have little range. Turn the arm slowly, never jerk it free of a grip, and let go the moment they tap or call out.',
};
