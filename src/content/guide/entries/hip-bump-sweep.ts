import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Hip bump sweep from closed guard',
  summary: 'Sit up into a partner who leans back, trap an arm and knock them over with your hips.',
  captions: [
    'When they sit upright, open your guard, plant your feet and rise onto your right elbow.',
    'Post your right hand behind you. Reach your left arm across and trap their left arm above the elbow.',
    'Push off your left foot, drive your hip into their chest and turn to your right, over your right knee.',
    'Keep turning until they are flat on their back and both your knees are on the mat in mount.',
  ],
  keyDetails: [
    'Go as they lean back or pull away from you.',
    'Lift your hips off the mat before you turn.',
    'Your right leg stays low and blocks their knee.',
  ],
  commonMistakes: [
    'Sitting straight up instead of rolling onto an elbow.',
    'Pushing with your shoulder while your hips stay on the mat.',
    'Leaving their arm free to post. If it does post, attack the kimura.',
  ],
};
