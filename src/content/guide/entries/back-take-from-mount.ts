import type { GuideEntry } from '../guide-entry';

export const guideEntry: GuideEntry = {
  title: 'Chair sit from mount',
  summary: 'Turn them onto their side, lock a seatbelt and sit them back between your legs.',
  captions: [
    'Push their left arm across their neck, so they turn onto their side.',
    'Slide your right knee up behind their head and plant your left foot tight to their belly.',
    'Drop your chest and lock a seatbelt: right arm under their neck, left arm under their top arm.',
    'Sit back and pull them up into your lap. Your left leg becomes the first hook.',
    'Bring your right leg around and set the second hook inside their thigh.',
  ],
  keyDetails: [
    'Give them room to turn, but never room to turn back.',
    'Lay your shin along their back before you sit.',
    'Keep your chest against their upper back from start to finish.',
  ],
  commonMistakes: [
    'Sitting back with a gap between your chest and their back.',
    'Leaving your knee low, so they roll onto your leg and trap it.',
    'Crossing your ankles once the hooks are in.',
  ],
};
