import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Standing guard break',
  summary: 'Trap one sleeve, stand up and let gravity help you open their closed guard.',
  captions: [
    'Sit tall. Hold both lapels with your left hand and pin their left sleeve to their stomach with your right.',
    'Step your right foot up beside their hip, on the side of the trapped arm. Keep your head up.',
    'Bring up your left foot and stand tall, hips forward. Let go of the lapels and pull the sleeve up.',
    'Seen from the other side: step your left foot back and push their knee down until the ankles open.',
    'As their hips drop, bend your knees and control both legs before they can close the guard again.',
  ],
  keyDetails: [
    'Step first on the side of the sleeve you hold, because that hand cannot grab your ankle.',
    'Lift with your legs and keep your back straight.',
    'Push at the knee with a straight arm, and bounce gently if the ankles hold.',
  ],
  commonMistakes: [
    'Leaning over them as you stand, which lets them pull you back down.',
    'Leaving your feet level and within reach of their hands.',
    'Reaching behind you to undo their ankles, which gives away a triangle.',
    'Dropping or slamming them, which can injure their head and neck.',
  ],
};
