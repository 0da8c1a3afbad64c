import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Back breakfall',
  summary: 'Fall backwards safely by rounding your back and keeping your head off the mat.',
  captions: [
    'Stand with your arms out in front of you and tuck your chin toward your chest.',
    'Bend your knees and squat until your hips are close to your heels.',
    'Sit down just behind your heels and roll back along a rounded spine, chin still tucked.',
    'As your upper back lands, slap the mat with both arms, palms down. Keep your head off the mat.',
  ],
  keyDetails: [
    'Look at your belt for the whole fall.',
    'Slap with the full length of your arms, 30 to 45 degrees from your body.',
    'Breathe out as you land.',
    'Learn it from sitting, then from a squat, and only then from standing.',
  ],
  commonMistakes: [
    'Reaching back with a hand, which can injure the wrist, elbow or shoulder.',
    'Letting your head whip back.',
    'Falling with straight legs and a flat back.',
  ],
};
