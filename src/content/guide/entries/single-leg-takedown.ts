import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Single leg, running the pipe',
  summary: 'Pick up their front leg, then turn and sit them down where that leg used to be.',
  captions: [
    'Step your right foot outside their left leg. Lock your hands behind the thigh, head inside against their chest.',
    'Stand up with the leg and pinch it between your thighs. Keep your elbows tight and your head up.',
    'Circle your right foot back and bow, pressing their thigh down. They sit where their foot used to be.',
    'Stay on your feet as they land. Control the ankle and knee, ready to pass.',
  ],
  keyDetails: [
    'Lift with your legs and leave no gap between your chest and their thigh.',
    'Push with your head to keep their weight on the standing leg until you turn.',
    'Step and bow at the same moment, pulling their leg down and back between yours.',
  ],
  commonMistakes: [
    'Letting your head drop, where it can be pushed down or guillotined.',
    'Standing still with the leg while they find their balance and grips.',
    'Stepping straight back instead of in a circle, so that they hop after you.',
  ],
};
